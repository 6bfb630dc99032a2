import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Enter } from '@/platform/motion';
import { useToasts } from '@/store/toasts';
import { Notice } from '../Notice';

function Toast({ message, tone }) {
  useEffect(() => void AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Enter className="w-full max-w-form">
      <Notice tone={tone} message={message} className="border border-line" />
    </Enter>
  );
}

// Touches pass through, so a toast never stands between the user and a button.
export function Toasts() {
  const { toasts } = useToasts();
  const { top } = useSafeAreaInsets();
  return (
    <View className="absolute inset-x-0 items-center gap-2 px-4" style={{ top: top + 64, pointerEvents: 'none' }}>
      {toasts.map(({ id, ...toast }) => (
        <Toast key={id} {...toast} />
      ))}
    </View>
  );
}
