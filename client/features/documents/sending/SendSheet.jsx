import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sideOf } from '#domain/documents.js';
import { noteSchema } from '#domain/schemas/mail.js';
import { Button, Form, Sheet, Skeleton, SubmitButton, Text, TextField } from '@/components';
import { addressesIn, checkAddresses } from '@/features/delivery/addresses';
import { NoLinkNotice } from '@/features/delivery/EmailSheet';
import { NoMailbox } from '@/features/mailbox/NoMailbox';
import { useMe } from '@/store';
import { Slot } from '../../registry/Slot';
import { useParty } from '../queries';

function EmailFields({ addresses, onChoose }) {
  const { t } = useTranslation('documents');
  return (
    <Form
      schema={noteSchema}
      validate={checkAddresses}
      initialValues={{ to: addresses.join(', '), note: '' }}
      onSubmit={({ note }, { values }) => onChoose({ email: { to: addressesIn(values.to), note } })}
    >
      <TextField name="to" kind="email" icon="mail-outline" label={t('delivery:email.to')} />
      <TextField name="note" multiline rows={2} label={t('sending.note')} />
      <SubmitButton icon="paper-plane-outline" title={t('sending.byEmail')} />
    </Form>
  );
}

// `onChoose` gets { email }, { share: 'pdf' or 'link' }, or {} to only issue, with the choices of `beforeSending`.
export function SendSheet({ draft, onChoose, onClose }) {
  const { t } = useTranslation('documents');
  const [choices, setChoices] = useState({});
  const choose = (how) => onChoose({ ...choices, ...how });
  const [{ mailAvailable, hasPublicUrl }, party] = [useMe(), useParty(draft.partyId)];
  const addresses = party.data?.billingAddresses;
  const email = party.isPending ? (
    <Skeleton rows={2} />
  ) : (
    <EmailFields key={addresses} addresses={addresses ?? []} onChoose={choose} />
  );
  const shareAs = (share, icon, variant) => (
    <Button writes {...{ icon, variant }} title={t(`sending.share.${share}`)} onPress={() => choose({ share })} />
  );
  return (
    <Sheet title={party.data ? t('sending.to', party.data) : t('send')} onClose={onClose}>
      <Text>{t('sending.becomesFinal')}</Text>
      <Slot name="beforeSending" draft={draft} choices={choices} onChange={setChoices} />
      {mailAvailable ? email : <NoMailbox />}
      {shareAs('pdf', 'share-outline', mailAvailable ? 'secondary' : 'primary')}
      {hasPublicUrl && sideOf(draft) === 'sales' ? shareAs('link', 'link-outline', 'secondary') : null}
      <Button writes variant="link" title={t('sending.onlyIssue')} onPress={() => choose({})} />
      {mailAvailable && sideOf(draft) === 'sales' ? <NoLinkNotice /> : null}
    </Sheet>
  );
}
