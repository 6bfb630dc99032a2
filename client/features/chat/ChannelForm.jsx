import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { channelSchema } from '#domain/schemas/chat.js';
import {
  Checkbox,
  FieldFrame,
  FormScreen,
  goBack,
  InlineList,
  onlyFor,
  QueryScreen,
  SearchBar,
  TextField,
  useField,
  useSearch,
} from '@/components';
import { useMe } from '@/store';
import { useColleagues } from '../clients/queries';
import { useChannel, useSaveChannel } from './queries';

// Members are listed apart, as one who was disabled or lost chat is no longer among the colleagues to choose from.
function MembersField({ members = [] }) {
  const { t } = useTranslation('chat');
  const [me, { search, q }] = [useMe(), useSearch()];
  const { value: memberIds, onChange, error } = useField('memberIds');
  const toggle = (id) => (isIn) => onChange(isIn ? [...memberIds, id] : memberIds.filter((other) => other !== id));
  const boxOf = ({ id, name }) => (
    <Checkbox key={id} label={name} value={memberIds.includes(id)} disabled={id === me.id} onChange={toggle(id)} />
  );
  const colleagues = useColleagues({ q, area: 'chat' });
  const others = colleagues.items?.filter(({ id }) => !members.some((member) => member.id === id));
  const isEveryoneIn = !q && others?.length === 0 && !colleagues.hasNextPage;
  return (
    <FieldFrame label={t('members')} help={t('membersHelp')} error={error}>
      {members.map(boxOf)}
      {isEveryoneIn ? null : (
        <>
          <SearchBar {...search} />
          <InlineList query={{ ...colleagues, items: others }} filtered={Boolean(q)} renderItem={boxOf} />
        </>
      )}
    </FieldFrame>
  );
}

function ChannelForm({ channel }) {
  const { t } = useTranslation('chat');
  const [me, saveChannel] = [useMe(), useSaveChannel()];
  const { id, version, name = '', memberIds = [me.id] } = channel ?? {};
  async function submit(value) {
    const saved = await saveChannel.run({ ...value, id });
    if (id) goBack('/chat');
    else router.replace(`/channels/${saved.id}`);
  }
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
      <MembersField members={channel?.members} />
    </FormScreen>
  );
}

export const NewChannelScreen = onlyFor('chat', 'create', ChannelForm);

function EditChannel() {
  const { t } = useTranslation('chat');
  return (
    <QueryScreen query={useChannel(useLocalSearchParams().id)} title={t('editChannel')}>
      {(channel) => <ChannelForm channel={channel} />}
    </QueryScreen>
  );
}

export const EditChannelScreen = onlyFor('chat', 'edit', EditChannel);
