import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addDays, daysBetween } from '#domain/dates.js';
import { ActionSheet, Checkbox, IconButton, ListRow, Text, useIsTableRow, useSheet } from '@/components';
import { toast, useCan, useFormat, useMe } from '@/store';
import { useChangeFollowUp } from './queries';

const DELAYS = { tomorrow: 1, inThreeDays: 3, nextWeek: 7 };

function When({ followUp: { dueDate, done, assigneeId, assigneeName }, hideAssignee }) {
  const { t } = useTranslation('followUps');
  const [me, { date, today }] = [useMe(), useFormat()];
  const isCell = useIsTableRow();
  const late = done ? -1 : daysBetween(dueDate, today());
  const when = late < 0 ? date(dueDate) : t(late === 0 ? 'today' : 'terms:daysOverdue', { count: late });
  return (
    <Text variant={isCell ? 'detail' : 'caption'} tone={late > 0 ? 'bad' : isCell ? 'body' : 'muted'}>
      {[when, !hideAssignee && assigneeId !== me.id && assigneeName].filter(Boolean).join(' · ')}
    </Text>
  );
}

// On the client's own page, the row neither names the client nor leads anywhere.
export function FollowUpRow({ followUp, onClientPage, hideAssignee }) {
  const { t } = useTranslation('followUps');
  const [me, can, { today }] = [useMe(), useCan(), useFormat()];
  const [change, menu] = [useChangeFollowUp(), useSheet()];
  const { id, clientId, clientName, note, reason, done } = followUp;
  const mayChange = followUp.assigneeId === me.id || can('crm', 'edit');
  const isBroken = reason === 'brokenPromise';
  const why = t(`reason.${followUp.promiseStatus === 'paidLate' ? 'paidLate' : reason}`);

  async function tick(value) {
    await change.run(id, { done: value });
    if (value) toast(t('markedDone'));
  }

  const delays = Object.entries(DELAYS).map(([name, days]) => ({
    icon: 'time-outline',
    label: t(name),
    writes: true,
    onPress: () => change.run(id, { dueDate: addDays(today(), days), done: false }),
  }));
  const buttons = (
    <View className="flex-row">
      {done ? null : (
        <IconButton
          writes
          icon="time-outline"
          tone="muted"
          label={t('putOff', { name: clientName })}
          onPress={menu.show}
        />
      )}
      <Checkbox writes hideLabel label={t('markDone', { name: clientName })} value={done} onChange={tick} />
    </View>
  );
  return (
    <>
      <ListRow
        title={onClientPage ? why : clientName}
        subtitle={isBroken && !onClientPage ? `${why}: ${note}` : note}
        detail={<When {...{ followUp, hideAssignee }} />}
        href={onClientPage ? undefined : `/clients/${clientId}`}
        trailing={mayChange ? buttons : null}
      />
      <ActionSheet {...menu.props} title={t('putOffUntil')} actions={delays} />
    </>
  );
}
