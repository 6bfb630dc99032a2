import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { newTicketSchema, portalTicketSchema, ticketSchema } from '#domain/schemas/helpdesk.js';
import { ChoiceField, FormScreen, FormSheet, NamedPickerField, onlyFor, TextField } from '@/components';
import { useCan } from '@/store';
import { ClientField } from '../clients/ClientField';
import { ColleagueField } from '../clients/ColleagueField';
import { CategorySheet } from './CategoriesScreen';
import { priorityOptions } from './parts';
import { useCategories, useSaveTicket } from './queries';
import { useMessageFields } from './Thread';

const addCategory = ({ text, onClose, onCreated }) => (
  <CategorySheet category={{ name: text }} onClose={onClose} onSaved={onCreated} />
);

function FilingFields() {
  const { t } = useTranslation('helpdesk');
  const can = useCan();
  return (
    <>
      {can('crm') ? (
        <ClientField name="clientId" label={t('client')} help={t('clientHelp')} noneLabel={t('noClient')} />
      ) : null}
      <NamedPickerField
        name="categoryId"
        icon="pricetag-outline"
        label={t('category')}
        noneLabel={t('noCategory')}
        useOptions={useCategories}
        renderAdd={can('helpdesk', 'create') ? addCategory : undefined}
      />
    </>
  );
}

function NewTicketForm({ list, children, ...form }) {
  const { t } = useTranslation('helpdesk');
  const [saveTicket, message] = [useSaveTicket(), useMessageFields(t('message'))];
  const submit = async (value) => router.replace(`${list}/${(await saveTicket.run(value)).id}`);
  return (
    <FormScreen
      {...form}
      title={t('newTicket')}
      back={list}
      draftKey="ticket:new"
      validate={message.validate}
      onSubmit={submit}
    >
      <TextField name="subject" label={t('subject')} />
      {message.fields}
      {children}
    </FormScreen>
  );
}

function NewTicket() {
  const { t } = useTranslation('helpdesk');
  return (
    <NewTicketForm list="/tickets" schema={newTicketSchema} initialValues={{ subject: '', priority: 'normal' }}>
      <ChoiceField name="priority" label={t('priority')} options={priorityOptions(t)} />
      <FilingFields />
      <ColleagueField area="helpdesk" name="assigneeId" label={t('assignee')} />
    </NewTicketForm>
  );
}

export function NewOwnTicketScreen() {
  const { t } = useTranslation();
  return (
    <NewTicketForm
      list="/my-tickets"
      schema={portalTicketSchema}
      initialValues={{ subject: '' }}
      submitLabel={t('send')}
    />
  );
}

export function EditTicketSheet({ ticket, ...sheet }) {
  const { t } = useTranslation('helpdesk');
  const saveTicket = useSaveTicket();
  return (
    <FormSheet
      {...sheet}
      title={t('ticket')}
      schema={ticketSchema}
      initialValues={ticket}
      version={ticket.version}
      onSubmit={(value) => saveTicket.run({ ...value, id: ticket.id })}
    >
      <TextField name="subject" label={t('subject')} />
      <FilingFields />
    </FormSheet>
  );
}

export const NewTicketScreen = onlyFor('helpdesk', 'create', NewTicket);
