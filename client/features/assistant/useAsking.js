import { useCallback, useRef, useState } from 'react';
import { ask } from './queries';

// The question on its way, as { question, chosenIds; error, isCancelled }. It stays until it has been answered.
export function useAsking() {
  const [pending, setPending] = useState(null);
  const running = useRef(null);

  const send = useCallback(async ({ question, chosenIds }) => {
    running.current?.abort();
    const controller = new AbortController();
    running.current = controller;
    setPending({ question, chosenIds });
    const error = await ask({ question, chosenIds }, controller.signal).catch((failure) => failure);
    if (running.current !== controller) return;
    setPending(error ? { question, chosenIds, error, isCancelled: controller.signal.aborted } : null);
  }, []);

  return {
    pending,
    isWaiting: Boolean(pending && !pending.error),
    send,
    cancel: () => running.current?.abort(),
    forget: () => setPending(null),
  };
}
