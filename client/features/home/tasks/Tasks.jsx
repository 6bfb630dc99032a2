import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { daysBetween } from '#domain/dates.js';
import { Button, Icon, IconSquare, ListRow, Section, Text, useIsWide } from '@/components';
import { useFormat } from '@/store';
import { useToday } from '../queries';
import { KINDS } from './kinds';
import { TaskAction } from './TaskAction';
import { useAddedTasks } from './Waiting';

const SHOWN_AT_FIRST = { phone: 5, wide: 8 };

function TaskRow({ task }) {
  const { t } = useTranslation('home');
  const [{ money, date, dayOf, today }, isWide] = [useFormat(), useIsWide()];
  const { icon, tone = 'neutral', hrefOf } = KINDS[task.kind];
  const since = task.since ?? (task.at && dayOf(task.at));
  const facts = { count: task.count, number: task.number, amount: money(task.amount ?? 0), date: since && date(since) };
  return (
    <ListRow
      leading={isWide ? <IconSquare name={icon} tone={tone} /> : null}
      title={task.name}
      subtitle={t(`tasks.about.${task.kind}`, facts)}
      detail={
        task.kind === 'chase' ? (
          <Text variant="caption" tone="bad">
            {t('tasks.oldest', { count: daysBetween(since, today()) })}
          </Text>
        ) : null
      }
      href={hrefOf(task)}
      trailing={<TaskAction task={task} />}
    />
  );
}

function AllDone() {
  const { t } = useTranslation('home');
  return (
    <View className="flex-row items-center gap-2 py-2">
      <Icon name="checkmark-circle-outline" tone="good" />
      <Text variant="detail" className="flex-1">
        {t('tasks.none')}
      </Text>
    </View>
  );
}

export function Tasks() {
  const { t } = useTranslation('home');
  const [{ data }, added, [showsAll, setShowsAll]] = [useToday(), useAddedTasks(), useState(false)];
  const most = SHOWN_AT_FIRST[useIsWide() ? 'wide' : 'phone'];
  const rows = [
    ...(data?.tasks ?? []).map((task) => <TaskRow key={task.kind + task.id} task={task} />),
    ...added.flatMap((it) => it.rows),
  ];
  if (!data && !rows.length) return null;
  const hidden = showsAll ? 0 : Math.max(rows.length - most, 0);
  return (
    <Section title={t('tasks.title')}>
      {rows.length ? <View className="gap-2">{rows.slice(0, rows.length - hidden)}</View> : <AllDone />}
      {hidden ? <Button variant="link" title={t('tasks.more', { hidden })} onPress={() => setShowsAll(true)} /> : null}
    </Section>
  );
}
