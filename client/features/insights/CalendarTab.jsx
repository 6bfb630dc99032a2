import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, InlineList, ListRow, QueryState, Section, Text } from '@/components';
import { useFormat } from '@/store';
import { KINDS, kindsOn } from './calendarKinds';
import { Dot, MonthGrid } from './MonthGrid';
import { useCalendarEntries, useCalendarMonth } from './queries';

function Entries({ date, kind }) {
  const { t } = useTranslation('insights');
  const { time } = useFormat();
  const describe = ({ id, number, amount, currency, start, end }) =>
    kind === 'shifts'
      ? { subtitle: `${time(start)} – ${time(end)}`, href: `/schedule?date=${date}` }
      : { subtitle: `${number} · ${t(`entry.${kind}`)}`, amount, currency, href: `/documents/${id}` };
  return (
    <InlineList
      query={useCalendarEntries(date, kind)}
      renderItem={(entry) => <ListRow icon={KINDS[kind].icon} title={entry.name} {...describe(entry)} />}
    />
  );
}

function Legend({ kinds }) {
  const { t } = useTranslation('insights');
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1 p-2">
      {kinds.map((kind) => (
        <View key={kind} className="flex-row items-center gap-1.5">
          <Dot kind={kind} />
          <Text variant="caption">{t(`kind.${kind}`)}</Text>
        </View>
      ))}
    </View>
  );
}

export function CalendarTab() {
  const { t } = useTranslation('insights');
  const format = useFormat();
  const [selected, setSelected] = useState(format.today);
  const query = useCalendarMonth(selected.slice(0, 7));
  const counts = Object.fromEntries((query.data?.days ?? []).map(({ date, ...ofDay }) => [date, ofDay]));
  const kinds = kindsOn(counts[selected]);
  return (
    <>
      <Card outlined className="!p-2">
        <MonthGrid {...{ selected, counts }} onSelect={setSelected} />
        <Legend kinds={query.data?.kinds ?? []} />
      </Card>
      <Section title={format.date(selected)}>
        <QueryState query={query} rows={1}>
          {() =>
            kinds.length ? (
              <View className="gap-2">
                {kinds.map((kind) => (
                  <Entries key={kind} date={selected} kind={kind} />
                ))}
              </View>
            ) : (
              <Text variant="detail">{t('nothingOnDay')}</Text>
            )
          }
        </QueryState>
      </Section>
    </>
  );
}
