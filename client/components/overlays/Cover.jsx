import { useEffect } from 'react';
import { Keyboard, Modal, Platform, View } from 'react-native';
import { APP_NAME } from '#domain/brand.js';
import { answerQuestion, useLayers } from './layers';

const stay = () => {};

// iOS shows a modal only with a pause after the last, and the app must be hidden at once.
export function CoverFrame({ children }) {
  const page = (
    <View aria-modal={Platform.OS === 'web' ? undefined : true} className="absolute inset-0 bg-page">
      {children}
    </View>
  );
  if (Platform.OS === 'ios') return page;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={stay} aria-label={APP_NAME}>
      {page}
    </Modal>
  );
}

// Draws the screen over the whole app, sheets included, which stays as it is beneath.
export function useCover(Screen) {
  useEffect(() => {
    if (!Screen) return undefined;
    answerQuestion(false);
    Keyboard.dismiss();
    useLayers.setState({ Cover: Screen });
    return () => useLayers.setState({ Cover: null });
  }, [Screen]);
}
