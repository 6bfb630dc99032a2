import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, PanResponder, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Enter } from '@/platform/motion';
import { IconButton } from '../Button';
import { useIsWide } from '../layout';
import { Text } from '../Text';

const CLOSING_DRAG = 80;
const PANEL = { flexShrink: 1, width: '100%', maxWidth: 560, alignSelf: 'center' };

function useDragDown(onClose) {
  const [offset] = useState(() => new Animated.Value(0));
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(dy, 0)),
        onPanResponderRelease: (_, { dy }) => {
          Animated.spring(offset, { toValue: 0, useNativeDriver: false }).start();
          if (dy > CLOSING_DRAG) onClose();
        },
      }),
    [offset, onClose],
  );
  return [panHandlers, { transform: [{ translateY: offset }] }];
}

// The scrim and what stands on it: a sheet, or in a wide window a centred dialog.
export function SheetPanel({ title, onClose, footer, scroll = true, tall, bodyId, children }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const isCentred = useIsWide();
  const [dragHandlers, dragStyle] = useDragDown(onClose);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, justifyContent: isCentred ? 'center' : 'flex-end', paddingTop: top + 24 }}
    >
      <View
        aria-hidden
        className="absolute inset-0 bg-scrim/60"
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <Animated.View style={[PANEL, tall && { height: 640 }, dragStyle]}>
        <Enter
          far={!isCentred}
          className={`shrink grow overflow-hidden border-line bg-page ${isCentred ? 'mb-6 rounded-3xl border px-1' : 'rounded-t-3xl border-t'}`}
          style={{ paddingBottom: isCentred ? 4 : bottom }}
        >
          <View className="flex-row items-end pb-1 pr-2">
            <View {...dragHandlers} className="min-h-[60px] flex-1 justify-center pl-4 pt-4 web:select-none">
              <Text variant="heading">{title}</Text>
            </View>
            <IconButton icon="close" tone="muted" label={t('close')} onPress={onClose} />
            {isCentred ? null : (
              <View
                className="absolute left-1/2 top-2 -ml-5 h-1 w-10 rounded-full bg-line"
                style={{ pointerEvents: 'none' }}
              />
            )}
          </View>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled">
              <View id={bodyId} className="gap-3 px-4 pb-4 pt-1">
                {children}
              </View>
            </ScrollView>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          {footer ? <View className="gap-2 px-4 pb-4 pt-2">{footer}</View> : null}
        </Enter>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}
