import { router } from 'expo-router';
import { useRef } from 'react';
import { opensInNewTab } from '@/platform/keys';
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
// As a `link` it can be opened in a new tab too, and `onOpen` may show the route's record in another way.
export function Touchable({ onPress, href, link, onOpen, disabled, writes, dims = true, className = '', ...props }) {
  const isDisabled = useIsDisabled({ disabled, writes });
  const openedAt = useRef(0);

  function press(event) {
    if (link && opensInNewTab(event)) return;
    if (link) event.preventDefault();
    attempt(onPress);
    if (onOpen) return onOpen();
    if (!href || Date.now() - openedAt.current < DOUBLE_TAP) return;
    openedAt.current = Date.now();
    router.push(href);
  }

  return (
    <SpringPressable
      role={link ? 'link' : 'button'}
      href={link ? href : undefined}
      {...props}
      disabled={isDisabled}
      onPress={press}
      className={`${className} ${isDisabled && dims ? 'opacity-50' : ''}`}
    />
  );
}
