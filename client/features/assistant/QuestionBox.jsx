import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '#domain/limits.js';
import { IconButton, TextInput } from '@/components';
import { useOnline } from '@/store';

export function QuestionBox({ onAsk, isWaiting }) {
  const { t } = useTranslation('assistant');
  const [text, setText] = useState('');
  const canSend = useOnline() && !isWaiting && text.trim() !== '';

  function send() {
    if (!canSend) return;
    onAsk({ question: text.trim() });
    setText('');
  }

  return (
    <View className="flex-row items-center gap-2">
      <TextInput
        hideLabel
        className="flex-1"
        label={t('question')}
        placeholder={t('placeholder')}
        value={text}
        onChange={setText}
        maxLength={LIMITS.assistantQuestion}
        enterKeyHint="send"
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={send}
      />
      <IconButton variant="primary" icon="arrow-up" label={t('ask')} disabled={!canSend} onPress={send} />
    </View>
  );
}
