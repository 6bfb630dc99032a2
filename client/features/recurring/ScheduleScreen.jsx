import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Amount,
  Button,
  Card,
  confirm,
  goBack,
  IconButton,
  KeyValue,
  Notice,
  QueryScreen,
  Screen,
  Section,
  useRecordId,
} from '@/components';
import { InCurrency, useCan, useFormat } from '@/store';
import { DocumentList } from '../documents/DocumentList';
import { LinesCard, Note } from '../documents/Lines';
import { MissedPeriods } from './MissedPeriods';
import { useDeleteSchedule, useSaveSchedule, useSchedule } from './queries';
import { ScheduleBadge } from './ScheduleBadge';

function Buttons({ schedule: { id, version, paused, status } }) {
  const { t } = useTranslation('recurring');
  const saveSchedule = useSaveSchedule();
  return (
    <View className="flex-row flex-wrap gap-2">
      {status === 'ended' ? null : (
        <Button
          writes
          variant="secondary"
          icon={paused ? 'play-outline' : 'pause-outline'}
          title={t(paused ? 'resume' : 'pause')}
          onPress={() => saveSchedule.run({ id, version, paused: !paused })}
          className="grow"
        />
      )}
      <Button writes icon="create-outline" title={t('edit')} href={`/recurring/${id}/edit`} className="grow" />
    </View>
  );
}

function Schedule({ schedule }) {
  const { t } = useTranslation('recurring');
  const [can, { date }, remove] = [useCan(), useFormat(), useDeleteSchedule()];
  async function askToDelete() {
    const question = { title: t('deleteTitle'), message: t('deleteMessage'), confirmLabel: t('delete'), danger: true };
    if (await confirm({ ...question, onConfirm: () => remove.run(schedule.id) })) goBack('/recurring');
  }
  return (
    <Screen
      title={schedule.partyName}
      subtitle={t('one')}
      back="/recurring"
      actions={
        can('invoices', 'delete') ? (
          <IconButton writes icon="trash-outline" label={t('delete')} onPress={askToDelete} />
        ) : null
      }
      footer={can('invoices', 'edit') ? <Buttons schedule={schedule} /> : null}
    >
      {schedule.missed ? <MissedPeriods schedule={schedule} /> : null}
      {schedule.problem && !schedule.missed ? (
        <Notice tone="bad" title={t('problemTitle', { date: date(schedule.nextDate) })} message={schedule.problem} />
      ) : null}
      {schedule.status === 'paused' ? <Notice tone="waiting" message={t('pausedHelp')} /> : null}
      <Card>
        <View className="flex-row flex-wrap items-center justify-between gap-2 pb-2">
          <Amount variant="figure" value={schedule.total} />
          <ScheduleBadge schedule={schedule} />
        </View>
        <KeyValue label={t('repeats')} value={t(`frequency.${schedule.frequency}`)} />
        <KeyValue label={t('nextDate')} value={schedule.status === 'active' ? date(schedule.nextDate) : null} />
        <KeyValue label={t('endDate')} value={date(schedule.endDate)} />
        <KeyValue label={t('service.label')} value={schedule.servicePeriod && t(`service.${schedule.servicePeriod}`)} />
        <KeyValue label={t('mode.label')} value={t(`mode.${schedule.mode}`)} />
      </Card>
      <LinesCard document={schedule} />
      <Note label={t('letterhead:deliveryAddress')} text={schedule.deliveryAddress} />
      <Note label={t('documents:notes')} text={schedule.notes} />
      <Section title={t('terms:types.salesInvoice')}>
        <DocumentList filters={{ recurringId: schedule.id }} empty={{ title: t('noInvoices'), action: null }} />
      </Section>
    </Screen>
  );
}

export function ScheduleScreen() {
  const { t } = useTranslation('recurring');
  return (
    <QueryScreen query={useSchedule(useRecordId())} title={t('one')} back="/recurring">
      {(schedule) => (
        <InCurrency currency={schedule.currency}>
          <Schedule schedule={schedule} />
        </InCurrency>
      )}
    </QueryScreen>
  );
}
