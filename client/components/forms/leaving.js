import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { i18n } from '@/config/i18n';
import { askBeforeClosing } from '@/platform/page';
import { confirm } from '../overlays/layers';

// Typing that no draft keeps is dropped only after a question.
const unsavedForms = new Set();

export const confirmDiscard = () =>
  confirm({
    title: i18n.t('form.discardTitle'),
    confirmLabel: i18n.t('form.discard'),
    cancelLabel: i18n.t('form.keepEditing'),
    danger: true,
  });

// For what closes every open screen at once.
export async function mayLeaveForms() {
  if (unsavedForms.size && !(await confirmDiscard())) return false;
  unsavedForms.forEach((discard) => discard());
  return true;
}

// While it is drawn, Android's Back calls `onBack` instead of leaving, iOS does not swipe back, and a browser asks
// before it reloads.
export function GuardTyping({ onBack, onDiscard }) {
  const [navigation, isFocused] = [useNavigation(), useIsFocused()];
  const handle = useEffectEvent(onBack);

  useEffect(() => askBeforeClosing(), []);
  useEffect(() => {
    unsavedForms.add(onDiscard);
    return () => void unsavedForms.delete(onDiscard);
  }, [onDiscard]);

  useEffect(() => {
    if (!isFocused || Platform.OS === 'web') return undefined;
    // The first screen of a group is swiped away by the stack around that group.
    const allowSwipe = (gestureEnabled) =>
      [navigation, navigation.getParent()].forEach((stack) => stack?.setOptions({ gestureEnabled }));
    allowSwipe(false);
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => {
      listener.remove();
      allowSwipe(true);
    };
  }, [navigation, isFocused]);
  return null;
}
