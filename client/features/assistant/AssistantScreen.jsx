import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, confirm, EmptyState, IconButton, QueryState, READABLE, Screen, Sheet, useSheet } from '@/components';
import { Exchange, PendingExchange, Suggestions } from './Exchange';
import { useClearMessages, useMessages, useSuggestions } from './queries';
import { QuestionBox } from './QuestionBox';
import { useAsking } from './useAsking';

const SHOWN_AT_FIRST = 10;
const MARGIN = 8;
const CONVERSATION = { ...READABLE, gap: 20, paddingHorizontal: 16, paddingBottom: 16 };

// "Ask about this" arrives as a link, which is asked once.
function useLinkedQuestion(onAsk) {
  const { question, chosenId } = useLocalSearchParams();
  useEffect(() => {
    if (!question) return;
    router.setParams({ question: undefined, chosenId: undefined });
    onAsk({ question, chosenIds: chosenId ? [chosenId] : undefined });
  }, [question, chosenId, onAsk]);
}

function Conversation({ messages, asking, suggested, onAsk }) {
  const { t } = useTranslation('assistant');
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const [scroller, scrolledTo] = [useRef(null), useRef(null)];
  const { pending } = asking;
  const exchanges = messages.items.slice(0, shown).reverse();

  // A long answer is read from its top, so the newest question is brought to the top, once.
  const bringUp = (key) => (event) => {
    const y = Math.max(0, event.nativeEvent.layout.y - MARGIN);
    if (scrolledTo.current === key) return;
    scrolledTo.current = key;
    requestAnimationFrame(() => scroller.current?.scrollTo({ y, animated: false }));
  };

  async function showEarlier() {
    if (shown + SHOWN_AT_FIRST > messages.items.length && messages.hasNextPage) await messages.fetchNextPage();
    setShown(shown + SHOWN_AT_FIRST);
  }

  return (
    <ScrollView ref={scroller} tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={CONVERSATION}>
      {messages.items.length > shown || messages.hasNextPage ? (
        <Button small variant="link" title={t('earlier')} onPress={showEarlier} />
      ) : null}
      {exchanges.length === 0 && !pending ? (
        <View>
          <EmptyState icon="sparkles-outline" title={t('empty.title')} message={t('empty.message')} />
          <Suggestions questions={suggested} onAsk={onAsk} />
        </View>
      ) : null}
      {exchanges.map((message) => {
        const isLatest = message === exchanges.at(-1);
        return (
          <View key={message.id} onLayout={isLatest ? bringUp(message.id) : ignore}>
            <Exchange {...{ message, onAsk }} isLatest={isLatest && !pending} />
          </View>
        );
      })}
      {pending ? (
        <View onLayout={() => scroller.current?.scrollToEnd({ animated: false })}>
          <PendingExchange {...{ pending, onAsk }} onCancel={asking.cancel} />
        </View>
      ) : null}
    </ScrollView>
  );
}

// On the web a view reports its layout only if it listened from the start.
const ignore = () => {};

export function AssistantScreen() {
  const { t } = useTranslation('assistant');
  const [messages, asking, clear, ideas] = [useMessages(), useAsking(), useClearMessages(), useSheet()];
  const suggested = useSuggestions().data?.questions ?? [];
  const { send } = asking;
  const onAsk = useCallback((asked) => void send(asked), [send]);
  useLinkedQuestion(onAsk);

  const clearHistory = () =>
    confirm({
      title: t('clear.title'),
      message: t('clear.message'),
      confirmLabel: t('clear.confirm'),
      danger: true,
      onConfirm: () => clear.run().then(asking.forget),
    });

  const actions = messages.items?.length ? (
    <>
      <IconButton icon="bulb-outline" label={t('suggested')} onPress={() => ideas.show()} />
      <IconButton icon="trash-outline" label={t('clear.confirm')} writes onPress={clearHistory} />
    </>
  ) : null;

  return (
    <Screen
      title={t('terms:module.assistant')}
      actions={actions}
      scroll={false}
      fullWidth={Boolean(messages.items)}
      footer={<QuestionBox onAsk={onAsk} isWaiting={asking.isWaiting} />}
    >
      <QueryState query={messages}>
        {() => (messages.items ? <Conversation {...{ messages, asking, suggested, onAsk }} /> : null)}
      </QueryState>
      <Sheet {...ideas.props} title={t('suggested')}>
        <Suggestions
          questions={suggested}
          onAsk={(asked) => {
            ideas.hide();
            onAsk(asked);
          }}
        />
      </Sheet>
    </Screen>
  );
}
