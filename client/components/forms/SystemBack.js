import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

// While it is drawn, Android's Back calls `onBack` instead of leaving, and the swipe back of iOS is off.
export function SystemBack({ onBack }) {
  const [navigation, isFocused] = [useNavigation(), useIsFocused()];
  const handle = useEffectEvent(onBack);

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
