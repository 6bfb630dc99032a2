import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  goBack,
  KeyValue,
  QueryScreen,
  RecordMenu,
  Screen,
  SelectInput,
  Text,
  useSheet,
  useRecordId,
} from '@/components';
import { useCan, useFormat } from '@/store';
import { ColleagueInput } from '../clients/ColleagueField';
import { useMails } from '../mails/queries';
import { Badges, priorityOptions, statusOptions } from './parts';
import { useDeleteTicket, useSaveTicket, useTicket } from './queries';
import { Thread } from './Thread';
import { EditTicketSheet } from './TicketForms';

export function TicketCard({ ticket, children }) {
  const { t } = useTranslation('helpdesk');
  const { instant } = useFormat();
  return (
    <Card outlined className="gap-1">
      <Text selectable variant="heading">
        {ticket.subject}
      </Text>
      <Badges ticket={ticket} className="flex-row pb-1" />
      {children}
      <KeyValue label={t('opened')} value={instant(ticket.createdAt)} />
    </Card>
  );
}

// Each choice is saved at once.
function Triage({ ticket }) {
  const { t } = useTranslation('helpdesk');
  const saveTicket = useSaveTicket();
  const bound = (name) => ({
    writes: true,
    disabled: saveTicket.busy,
    value: ticket[name],
    onChange: (value) => saveTicket.run({ id: ticket.id, version: ticket.version, [name]: value }),
  });
  return (
    <>
      <View className="flex-row gap-2">
        <SelectInput className="flex-1" label={t('status')} options={statusOptions(t)} {...bound('status')} />
        <SelectInput className="flex-1" label={t('priority')} options={priorityOptions(t)} {...bound('priority')} />
      </View>
      <ColleagueInput area="helpdesk" label={t('assignee')} valueLabel={ticket.assigneeName} {...bound('assigneeId')} />
    </>
  );
}

function Ticket({ ticket }) {
  const { t } = useTranslation('helpdesk');
  const [can, editing, remove] = [useCan(), useSheet(), useDeleteTicket()];
  const mails = useMails('tickets', ticket.id);
  const mayEdit = can('helpdesk', 'edit');
  const deletion = { title: t('deleteTicket'), message: t('deleteTicketHelp'), onConfirm: () => remove.run(ticket.id) };
  const menu = (
    <RecordMenu
      title={ticket.subject}
      edit={mayEdit && { onPress: editing.show }}
      deletion={can('helpdesk', 'delete') && deletion}
      onDeleted={() => goBack('/tickets')}
    />
  );
  return (
    <Screen title={t('ticket')} back="/tickets" actions={menu}>
      <TicketCard ticket={ticket}>
        <KeyValue
          label={t('client')}
          value={ticket.clientName}
          {...(can('crm') && { tone: 'accent', href: `/clients/${ticket.clientId}` })}
        />
        <KeyValue label={t('category')} value={ticket.categoryName} />
        {mayEdit ? null : <KeyValue label={t('assignee')} value={ticket.assigneeName} />}
      </TicketCard>
      {mayEdit ? <Triage ticket={ticket} /> : null}
      <Thread ticketId={ticket.id} mails={mails} mayReply={mayEdit || can('helpdesk', 'create')} />
      <EditTicketSheet {...editing.props} ticket={ticket} />
    </Screen>
  );
}

export function TicketScreen() {
  const { t } = useTranslation('helpdesk');
  return (
    <QueryScreen query={useTicket(useRecordId())} title={t('ticket')}>
      {(ticket) => <Ticket ticket={ticket} />}
    </QueryScreen>
  );
}
