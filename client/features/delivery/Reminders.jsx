import { useTranslation } from 'react-i18next';
import { isUnpaid } from '#domain/documents.js';
import { Button, Card, Section, SwitchInput, Text } from '@/components';
import { useCan, useFormat, useMe } from '@/store';
import { usePauseReminders, useReminders } from './queries';
import { useRemindNow } from './useRemindNow';

function Reminders({ record, pauseLabel }) {
  const { t } = useTranslation('delivery');
  const [can, { date, instant }] = [useCan(), useFormat()];
  const [{ data }, pause, remindNow] = [useReminders(record), usePauseReminders(record), useRemindNow(record)];
  if (!data) return null;
  const { hold, nextOn, remindedAt, paused, to, count } = data;
  const schedule = nextOn ? t('reminders.next', { date: date(nextOn) }) : t('reminders.noneLeft');

  return (
    <Section title={t('reminders.title')}>
      <Card className="gap-2">
        <Text tone="title">{hold ? t(`reminders.hold.${hold}`) : schedule}</Text>
        {remindedAt ? <Text variant="detail">{t('reminders.last', { at: instant(remindedAt) })}</Text> : null}
        {can('invoices', 'edit') && hold !== 'off' ? (
          <SwitchInput writes label={pauseLabel} value={paused} onChange={(value) => pause.run(value)} />
        ) : null}
        {can('invoices', 'edit') && count > 0 && to.length > 0 ? (
          <Button writes small variant="outline" icon="alarm-outline" title={t('reminders.now')} onPress={remindNow} />
        ) : null}
        {hold === 'off' && can('settings', 'edit') ? (
          <Button variant="link" title={t('reminders.setUp')} href="/reminders" />
        ) : null}
      </Card>
    </Section>
  );
}

export function InvoiceReminders({ document }) {
  const { t } = useTranslation('delivery');
  const { mailAvailable } = useMe();
  if (!mailAvailable || document.type !== 'salesInvoice' || !isUnpaid(document)) return null;
  return <Reminders record={`/documents/${document.id}`} pauseLabel={t('reminders.pauseInvoice')} />;
}

export function ClientReminders({ client }) {
  const { t } = useTranslation('delivery');
  const [{ mailAvailable }, can] = [useMe(), useCan()];
  if (!mailAvailable || !can('invoices') || client.kind === 'supplier') return null;
  return <Reminders record={`/clients/${client.id}`} pauseLabel={t('reminders.pauseClient')} />;
}
