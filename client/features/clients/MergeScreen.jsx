import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '#domain/languages.js';
import { fold } from '#domain/text.js';
import {
  Button,
  Card,
  ChoiceInput,
  confirm,
  Fact,
  KeyValue,
  ListRow,
  Notice,
  onlyFor,
  PickerInput,
  ProfileCard,
  QueryScreen,
  QueryState,
  Screen,
  Section,
  Text,
} from '@/components';
import { AddressFact, NumberFacts } from '@/features/parties/PartyFields';
import { toast, useFormat, useMe } from '@/store';
import { describeClient, subtitleOf } from './ClientField';
import { useClient, useClients, useLookalikes, useMerge, useMergePreview } from './queries';

function Preview({ preview: { client, duplicate, records } }) {
  const { t } = useTranslation('clients');
  const { money, decimal } = useFormat();
  const { workspace } = useMe();
  const nameOf = (name) => t([`terms:types.${name}`, `merge.records.${name}`]);
  return (
    <>
      <Section title={t('merge.moves')}>
        <Card>
          {records.map(({ name, count }) => (
            <KeyValue key={name} label={nameOf(name)} value={decimal(count)} />
          ))}
          {records.length === 0 ? <Text variant="detail">{t('merge.nothingMoves')}</Text> : null}
        </Card>
      </Section>
      <Section title={t('merge.result')}>
        <ProfileCard name={client.name} subtitle={client.company}>
          <Fact icon="wallet-outline" label={t('card.balance')} value={money(client.balance)} />
          <Fact icon="mail-outline" label={t('field.email')} value={client.email} />
          <Fact icon="call-outline" label={t('field.phone')} value={client.phone} />
          <AddressFact party={client} />
          <Fact
            icon="people-outline"
            label={t('contacts.title')}
            value={client.contacts.map(({ name }) => name).join(', ')}
          />
          <Fact icon="pricetag-outline" label={t('field.tags')} value={client.tags.join(', ')} />
          <NumberFacts party={client} />
          <Fact
            icon="calendar-outline"
            label={t('field.terms')}
            value={t('days', { count: client.paymentTerms ?? workspace.paymentTerms })}
          />
          <Fact
            icon="language-outline"
            label={t('field.language')}
            value={LANGUAGE_NAMES[client.language ?? workspace.defaultLanguage]}
          />
          <Fact icon="reader-outline" label={t('field.notes')} value={client.notes} />
        </ProfileCard>
      </Section>
      <Notice tone="waiting" message={t('merge.warning', { name: duplicate.name })} />
    </>
  );
}

function Suggestions({ client: { id, name, company, email, phone }, onPick }) {
  const { t } = useTranslation('clients');
  const items = useLookalikes({ id, name, company, email, phone }).data?.items;
  if (!items?.length) return null;
  return (
    <Section title={t('merge.likely')}>
      {items.map((other) => (
        <ListRow
          key={other.id}
          avatar={other.name}
          title={other.name}
          subtitle={subtitleOf(other)}
          onPress={() => onPick(other)}
        />
      ))}
    </Section>
  );
}

// Duplicates often have the very same name, which would leave nothing to choose by.
const labelsOf = (client, duplicate, t) =>
  fold(client.name) === fold(duplicate.name)
    ? [t('merge.thisOne'), t('merge.otherOne')]
    : [client.name, duplicate.name];

function MergePage({ client }) {
  const { t } = useTranslation('clients');
  const [duplicate, setDuplicate] = useState(null);
  const [chosen, setSwapped] = useState(null);
  // Ids follow time, and the older record is the likelier to hold the right details.
  const isSwapped = chosen ?? duplicate?.id < client.id;
  const [kept, removed] = isSwapped && duplicate ? [duplicate, client] : [client, duplicate];
  const [preview, merge] = [useMergePreview(kept.id, removed?.id), useMerge()];

  function useOthers(filters) {
    const query = useClients(filters);
    return { ...query, items: query.items?.filter(({ id }) => id !== client.id) };
  }

  async function askToMerge() {
    const title = t('merge.question', { duplicate: removed.name, name: kept.name });
    const onConfirm = () => merge.run(kept.id, removed.id);
    if (!(await confirm({ title, confirmLabel: t('merge.do'), danger: true, onConfirm }))) return;
    toast(t('merge.done'));
    // The page beneath may be that of the client who is now gone.
    router.dismissTo('/clients');
    router.push(`/clients/${kept.id}`);
  }

  const button = <Button writes disabled={!preview.isSuccess} title={t('merge.do')} onPress={askToMerge} />;
  return (
    <Screen title={t('merge.title')} back={`/clients/${client.id}`} footer={button}>
      <PickerInput
        label={t('merge.duplicate')}
        help={t('merge.help', { name: client.name })}
        useOptions={useOthers}
        describe={describeClient}
        value={duplicate?.id}
        valueLabel={duplicate?.name}
        onPick={setDuplicate}
      />
      {duplicate ? (
        <>
          <ChoiceInput
            label={t('merge.keep')}
            options={labelsOf(client, duplicate, t).map((label, index) => ({ value: index > 0, label }))}
            value={isSwapped}
            onChange={setSwapped}
          />
          <QueryState query={preview}>{(data) => <Preview preview={data} />}</QueryState>
        </>
      ) : (
        <Suggestions client={client} onPick={setDuplicate} />
      )}
    </Screen>
  );
}

function Merge() {
  const { t } = useTranslation('clients');
  const query = useClient(useLocalSearchParams().id);
  return (
    <QueryScreen query={query} title={t('merge.title')}>
      {(client) => <MergePage client={client} />}
    </QueryScreen>
  );
}

export const MergeScreen = onlyFor('crm', 'delete', Merge);
