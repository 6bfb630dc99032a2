import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { inquirySchema, STAFF_SOURCES } from '#domain/schemas/inquiries.js';
import { ChoiceField, FormScreen, goBack, onlyFor, QueryScreen, Section, TextField } from '@/components';
import { ClientField } from '../clients/ClientField';
import { ColleagueField } from '../clients/ColleagueField';
import { useClient } from '../clients/queries';
import { useInquiry, useSaveInquiry } from './queries';

const SENDER = { senderName: '', senderCompany: '', senderEmail: '', senderPhone: '' };
const BLANK = { subject: '', body: '', source: 'phone', clientId: null, assigneeId: null, ...SENDER };

function InquiryForm({ inquiry, clientId, clientName }) {
  const { t } = useTranslation('inquiries');
  const saveInquiry = useSaveInquiry();
  const start = { ...BLANK, clientId, ...inquiry };
  const isFromStaff = STAFF_SOURCES.includes(start.source);
  const editable = Object.keys(BLANK).filter((name) => name !== 'source' || isFromStaff);

  async function submit(value) {
    const { id } = await saveInquiry.run({ ...value, id: inquiry?.id });
    if (inquiry) goBack(`/inquiries/${id}`);
    else router.replace(`/inquiries/${id}`);
  }

  return (
    <FormScreen
      title={t(inquiry ? 'editInquiry' : 'add')}
      back="/inquiries"
      schema={inquirySchema}
      initialValues={Object.fromEntries(editable.map((name) => [name, start[name]]))}
      version={inquiry?.version}
      draftKey={`inquiry:${inquiry?.id ?? `new:${clientId}`}`}
      onSubmit={submit}
    >
      <TextField name="subject" label={t('field.subject')} />
      <TextField name="body" multiline rows={4} label={t('field.body')} />
      {isFromStaff ? (
        <ChoiceField
          name="source"
          label={t('field.source')}
          options={STAFF_SOURCES.map((value) => ({ value, label: t(`source.${value}`) }))}
        />
      ) : null}
      <ColleagueField name="assigneeId" label={t('field.assignee')} valueLabel={inquiry?.assigneeName} />
      <Section title={t('field.sender')}>
        <ClientField
          name="clientId"
          label={t('clients:client')}
          noneLabel={t('notAClient')}
          valueLabel={clientName}
          disabled={start.source === 'portal'}
        />
        <TextField name="senderName" icon="person-outline" label={t('clients:field.name')} autoCapitalize="words" />
        <TextField name="senderCompany" icon="business-outline" label={t('clients:field.company')} />
        <TextField name="senderEmail" kind="email" label={t('clients:field.email')} autoComplete="off" />
        <TextField name="senderPhone" kind="phone" label={t('clients:field.phone')} autoComplete="off" />
      </Section>
    </FormScreen>
  );
}

function NewInquiry() {
  const { clientId = null } = useLocalSearchParams();
  return <InquiryForm clientId={clientId} clientName={useClient(clientId).data?.name} />;
}

function EditInquiry() {
  const { t } = useTranslation('inquiries');
  return (
    <QueryScreen query={useInquiry(useLocalSearchParams().id)} title={t('editInquiry')}>
      {(inquiry) => <InquiryForm inquiry={inquiry} clientName={inquiry.clientName} />}
    </QueryScreen>
  );
}

export const NewInquiryScreen = onlyFor('crm', 'create', NewInquiry);
export const EditInquiryScreen = onlyFor('crm', 'edit', EditInquiry);
