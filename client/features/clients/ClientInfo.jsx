import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '#domain/languages.js';
import { Badge, Card, Fact, Section, Text } from '@/components';
import { AddressFact, NumberFacts } from '@/features/parties/PartyFields';
import { useSavedTaxes, withIds } from '../documents/taxes/savedTaxes';
import { useTaxNames } from '../documents/useTaxNames';
import { Slot } from '../registry/Slot';
import { ClientFiles } from './ClientFiles';
import { CustomFacts } from './fields/CustomFields';

export function WaysToReach({ person, reachOut }) {
  const { t } = useTranslation('clients');
  return (
    <>
      <Fact
        icon="call-outline"
        label={t('field.phone')}
        value={person.phone}
        onPress={() => reachOut('call', person)}
      />
      <Fact
        icon="mail-outline"
        label={t('field.email')}
        value={person.email}
        onPress={() => reachOut('email', person)}
      />
    </>
  );
}

function Contact({ contact, reachOut }) {
  const { t } = useTranslation('clients');
  return (
    <Card outlined className="gap-2">
      <Text variant="strong">{[contact.name, contact.jobTitle].filter(Boolean).join(' · ')}</Text>
      {contact.getsInvoices ? <Badge tone="accent" label={t('contacts.getsInvoices')} /> : null}
      <WaysToReach person={contact} reachOut={reachOut} />
    </Card>
  );
}

function OwnTaxes({ taxIds }) {
  const { t } = useTranslation('clients');
  const [saved, namesOf] = [useSavedTaxes(), useTaxNames()];
  return <Fact icon="calculator-outline" label={t('field.taxes')} value={namesOf(withIds(saved, taxIds))} />;
}

export function ClientInfo({ client, reachOut }) {
  const { t } = useTranslation('clients');
  const terms = client.paymentTerms === null ? null : t('days', { count: client.paymentTerms });
  return (
    <>
      <Card outlined className="gap-2">
        <WaysToReach person={client} reachOut={reachOut} />
        <AddressFact party={client} />
        <Fact icon="swap-horizontal-outline" label={t('field.kind')} value={t(`kind.${client.kind}`)} />
        <Fact icon="person-outline" label={t('field.owner')} value={client.ownerName} />
        <NumberFacts party={client} />
        {client.taxIds?.length ? <OwnTaxes taxIds={client.taxIds} /> : null}
        <Fact icon="calendar-outline" label={t('field.terms')} value={terms} />
        <Fact icon="language-outline" label={t('field.language')} value={LANGUAGE_NAMES[client.language]} />
        <Fact icon="cash-outline" label={t('currencies:currency')} value={client.currency} />
        <CustomFacts client={client} />
        <Fact icon="reader-outline" label={t('field.notes')} value={client.notes} />
      </Card>
      {client.contacts.length > 0 ? (
        <Section title={t('contacts.title')}>
          {client.contacts.map((contact, index) => (
            <Contact key={index} contact={contact} reachOut={reachOut} />
          ))}
        </Section>
      ) : null}
      <Slot name="clientSections" client={client} />
      <ClientFiles client={client} />
    </>
  );
}
