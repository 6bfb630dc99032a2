import { useCallback, useRef, useState } from 'react';
import { ask } from './queries';

// The question on its way, as { question or plan, chosenIds; error, isCancelled }. It stays until it has been answered.
export function useAsking() {
  const [pending, setPending] = useState(null);
  const running = useRef(null);

  const send = useCallback(async ({ question, plan, chosenIds }) => {
    running.current?.abort();
    const controller = new AbortController();
    running.current = controller;
    const asked = { question, plan, chosenIds };
    setPending(asked);
    const error = await ask(asked, controller.signal).catch((failure) => failure);
    if (running.current !== controller) return;
    setPending(error ? { ...asked, error, isCancelled: controller.signal.aborted } : null);
  }, []);

  return {
    pending,
    isWaiting: Boolean(pending && !pending.error),
    send,
    cancel: () => running.current?.abort(),
    forget: () => setPending(null),
  };
}
