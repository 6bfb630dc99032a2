import { router } from 'expo-router';
import { useRef } from 'react';
import { SpringPressable } from '@/platform/motion';
import { showError, useOnline } from '@/store';

// Runs a press handler, and shows what it throws or rejects with.
export async function attempt(handler) {
  try {
    await handler?.();
  } catch (error) {
    showError(error);
  }
}

const DOUBLE_TAP = 500;

export function useIsDisabled({ disabled, writes }) {
  const online = useOnline();
  return Boolean(disabled || (writes && !online));
}

// The base of everything that can be pressed. `writes` disables it offline, and `href` opens a route.
export function Touchable({ onPress, href, disabled, writes, dims = true, className = '', ...props }) {
  const isDisabled = useIsDisabled({ disabled, writes });
  const openedAt = useRef(0);

  function press() {
    attempt(onPress);
    if (!href || Date.now() - openedAt.current < DOUBLE_TAP) return;
    openedAt.current = Date.now();
    router.push(href);
  }

  return (
    <SpringPressable
      role="button"
      {...props}
      disabled={isDisabled}
      onPress={press}
      className={`${className} ${isDisabled && dims ? 'opacity-50' : ''}`}
    />
  );
}
