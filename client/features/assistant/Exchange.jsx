import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button, Card, copy, ListRow, Notice, Pill, Text, useColors } from '@/components';
import { AnswerRows } from './AnswerRows';
import { Chips } from './Chips';

const Question = ({ text }) => (
  <View className="max-w-[85%] self-end rounded-xl rounded-br-md bg-tint px-4 py-2.5">
    <Text tone="title" selectable>
      {text}
    </Text>
  </View>
);

export const Suggestions = ({ questions, onAsk }) => (
  <View className="flex-row flex-wrap gap-x-2">
    {questions.map((question) => (
      <Pill key={question} label={question} writes onPress={() => onAsk({ question })} />
    ))}
  </View>
);

const HEADING_OF_KIND = { answer: 'instead', guide: 'related' };

// Other ways to read the question, each one tap from its answer.
function Readings({ kind, suggestions, onAsk }) {
  const { t } = useTranslation('assistant');
  return (
    <View className="gap-2">
      {kind in HEADING_OF_KIND ? <Text variant="caption">{t(HEADING_OF_KIND[kind])}</Text> : null}
      <View className="gap-y-1">
        {suggestions.map(({ label, plan }) => (
          <View key={label} className="flex-row">
            <Pill {...{ label }} icon="return-down-forward" writes onPress={() => onAsk({ plan })} />
          </View>
        ))}
      </View>
    </View>
  );
}

// One question with its answer. Choices and suggestions belong to the latest, as they lean on what came before.
export const Exchange = memo(function Exchange({ message, isLatest, onAsk }) {
  const { t } = useTranslation('assistant');
  const { question, kind, figure, headline, reading, choices, chosenIds = [], action } = message;
  const { steps, chips, examples } = message;
  const suggestions = choices ? [] : (message.suggestions?.filter(({ plan }) => plan) ?? []);
  const hasChips = isLatest && chips?.length > 0;
  return (
    <View className="gap-2">
      <Question text={question} />
      <View role="group" aria-label={t('answer')} aria-live={isLatest ? 'polite' : undefined} className="gap-2">
        <Card className="gap-2">
          {figure ? (
            <Text variant="figure" tabular selectable>
              {figure}
            </Text>
          ) : null}
          <Text selectable tone={kind === 'withheld' ? 'muted' : 'body'}>
            {headline}
          </Text>
          {steps ? <Text selectable>{steps}</Text> : null}
          {hasChips ? <Chips {...{ chips, reading, onAsk }} /> : null}
          {!hasChips && reading?.length ? (
            <Text variant="caption">{t('readAs', { reading: reading.join(' · ') })}</Text>
          ) : null}
          <AnswerRows {...{ message, onAsk }} />
          {action ? (
            <Button small title={action.label} href={action.href} icon={steps ? 'arrow-forward' : 'create-outline'} />
          ) : null}
          {kind === 'model' ? (
            <Button small variant="link" icon="copy-outline" title={t('copy')} onPress={() => copy(headline)} />
          ) : null}
        </Card>
        {isLatest
          ? choices?.map(({ id, label, detail }) => (
              <ListRow
                key={id}
                avatar={label}
                title={label}
                subtitle={detail}
                writes
                onPress={() => onAsk({ question, chosenIds: [...chosenIds, id] })}
              />
            ))
          : null}
        {isLatest && suggestions.length > 0 ? <Readings {...{ kind, suggestions, onAsk }} /> : null}
        {isLatest && examples ? <Suggestions questions={examples} onAsk={onAsk} /> : null}
      </View>
    </View>
  );
});

// A question that has no answer yet: on its way, cancelled or failed.
export function PendingExchange({ pending, onAsk, onCancel }) {
  const { t } = useTranslation('assistant');
  const colors = useColors();
  const { question, error, isCancelled } = pending;
  const isRefused = error?.status >= 400 && error.status < 500;
  const problem = isCancelled ? t('cancelled') : isRefused ? error.message : t('unavailable');
  return (
    <View className="gap-2">
      {question ? <Question text={question} /> : null}
      {error ? (
        <Notice
          tone={isCancelled ? 'neutral' : 'bad'}
          message={problem}
          action={{ label: t('retry'), onPress: () => onAsk(pending) }}
        />
      ) : (
        <Card className="flex-row items-center gap-3">
          <ActivityIndicator color={colors['accent-text']} aria-label={t('waiting')} />
          <Text variant="detail" className="flex-1">
            {t('waiting')}
          </Text>
          <Button small variant="link" title={t('cancel')} onPress={onCancel} />
        </Card>
      )}
    </View>
  );
}
