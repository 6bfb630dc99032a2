import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { channelSchema } from '#domain/schemas/chat.js';
import {
  Checkbox,
  FieldFrame,
  FormScreen,
  goBack,
  InlineList,
  QueryScreen,
  SearchBar,
  TextField,
  useField,
  useSearch,
} from '@/components';
import { useCan, useMe } from '@/store';
import { useColleagues } from '../clients/queries';
import { useChannel, useSaveChannel } from './queries';

function MembersField() {
  const { t } = useTranslation('chat');
  const [me, { search, q }] = [useMe(), useSearch()];
  const { value: memberIds, onChange, error } = useField('memberIds');
  const toggle = (id) => (isIn) => onChange(isIn ? [...memberIds, id] : memberIds.filter((other) => other !== id));
  return (
    <FieldFrame label={t('members')} help={t('membersHelp')} error={error}>
      <SearchBar {...search} />
      <InlineList
        query={useColleagues({ q, area: 'chat' })}
        filtered={Boolean(q)}
        renderItem={({ id, name }) => (
          <Checkbox label={name} value={memberIds.includes(id)} disabled={id === me.id} onChange={toggle(id)} />
        )}
      />
    </FieldFrame>
  );
}

function ChannelForm({ channel }) {
  const { t } = useTranslation('chat');
  const [me, can, saveChannel] = [useMe(), useCan(), useSaveChannel()];
  const { id, version, name = '', memberIds = [me.id] } = channel ?? {};
  async function submit(value) {
    const saved = await saveChannel.run({ ...value, id });
    if (id) goBack('/chat');
    else router.replace(`/channels/${saved.id}`);
  }
  if (!can('chat', id ? 'edit' : 'create')) return <Redirect href="/" />;
  return (
    <FormScreen
      title={t(id ? 'editChannel' : 'newChannel')}
      back="/chat"
      schema={channelSchema}
      initialValues={{ name, memberIds }}
      version={version}
      onSubmit={submit}
    >
      <TextField name="name" icon="chatbubbles-outline" label={t('name')} />
      <MembersField />
    </FormScreen>
  );
}

export const NewChannelScreen = () => <ChannelForm />;

export function EditChannelScreen() {
  const { t } = useTranslation('chat');
  return (
    <QueryScreen query={useChannel(useLocalSearchParams().id)} title={t('editChannel')}>
      {(channel) => <ChannelForm channel={channel} />}
    </QueryScreen>
  );
}
