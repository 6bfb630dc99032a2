import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components';
import { useFormat, useMe } from '@/store';
import { discard, retry } from './outbox';

function Refused({ message }) {
  const { t } = useTranslation('chat');
  return (
    <View className="flex-row flex-wrap items-center justify-end">
      <Text variant="caption" tone="bad" className="shrink">
        {message.problem}
      </Text>
      <Button variant="link" title={t('retry')} onPress={() => retry(message)} />
      <Button variant="link" title={t('remove')} onPress={() => discard(message)} />
    </View>
  );
}

export function Message({ message, previous }) {
  const { t } = useTranslation('chat');
  const [me, { time, date, dayOf }] = [useMe(), useFormat()];
  const { at, authorId, isWaiting, problem } = message;
  const isMine = authorId === me.id;
  const startsDay = !previous || dayOf(previous.at) !== dayOf(at);
  const namesAuthor = !isMine && (startsDay || previous.authorId !== authorId);
  return (
    <View className={`gap-1 ${isMine ? 'items-end' : 'items-start'}`}>
      {startsDay ? (
        <Text variant="caption" className="self-center py-2">
          {date(dayOf(at))}
        </Text>
      ) : null}
      <View testID="message" className={`max-w-[85%] rounded-xl px-3 py-2 ${isMine ? 'bg-tint' : 'bg-chip'}`}>
        {namesAuthor ? <Text variant="label">{message.authorName ?? t('settings:deletedUser')}</Text> : null}
        <Text selectable tone="title">
          {message.text}
        </Text>
        <Text variant="caption" tone="body" className="self-end">
          {isWaiting ? t(problem ? 'notSent' : 'waiting') : time(at)}
        </Text>
      </View>
      {problem ? <Refused message={message} /> : null}
    </View>
  );
}
