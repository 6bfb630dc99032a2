import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { messageSchema } from '#domain/schemas/chat.js';
import { checkInput } from '#domain/validation.js';
import { IconButton, TextInput } from '@/components';
import { accountStorage, useMe } from '@/store';
import { enqueue } from './outbox';
import { keepTelling } from './useTyping';

const GROWING = { maxHeight: 140 };

// Unlike other writes, it works offline.
export function Composer({ channelId, onSend }) {
  const { t } = useTranslation('chat');
  const me = useMe();
  const draftKey = `chat:draft:${channelId}`;
  const [text, setText] = useState(accountStorage.get(draftKey) ?? '');
  const { value, problems } = checkInput(messageSchema, { text });

  function type(typed) {
    setText(typed);
    if (!typed) return accountStorage.remove(draftKey);
    accountStorage.set(draftKey, typed);
    keepTelling(channelId);
  }
  function send() {
    if (!value) return;
    enqueue({ channelId, text: value.text, authorId: me.id, authorName: me.displayName });
    type('');
    onSend();
  }
  // Only a browser reports Shift. On a phone Enter starts a new line, as in its other messengers.
  function sendOnEnter(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey !== false || isComposing) return;
    event.preventDefault();
    send();
  }
  return (
    <View className="flex-row items-start gap-2">
      <TextInput
        hideLabel
        className="flex-1"
        label={t('message')}
        placeholder={t('message')}
        error={problems && text.trim() ? t(`validation:${problems.text.key}`, problems.text.params) : undefined}
        multiline
        style={GROWING}
        value={text}
        onChange={type}
        onKeyPress={sendOnEnter}
      />
      <IconButton variant="primary" icon="send" className="mt-0.5" label={t('send')} disabled={!value} onPress={send} />
    </View>
  );
}
