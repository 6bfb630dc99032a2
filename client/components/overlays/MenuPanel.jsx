import { useEffect, useEffectEvent, useId, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { focusElement, placeOfLastPress, pressElement, watchKeys } from '@/platform/keys';
import { Enter } from '@/platform/motion';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const WIDTH = 280;
const ROW_HEIGHT = 40;
const MARGIN = 8;

// Below the place and to its right, unless the window ends there.
function positionAt({ left, right, top, bottom }, { width, height }, rows) {
  const [above, below] = [top - MARGIN, height - bottom - MARGIN];
  const opensDown = below >= (rows + 1) * ROW_HEIGHT || below >= above;
  return {
    width: WIDTH,
    left: left + WIDTH + MARGIN > width ? Math.max(right - WIDTH, MARGIN) : left,
    ...(opensDown ? { top: bottom, maxHeight: below } : { bottom: height - top, maxHeight: above }),
  };
}

function useMenuKeys(count, onClose) {
  const [prefix, cursor] = [useId(), useRef(0)];
  const moveTo = (index) => focusElement(`${prefix}${(index + count) % count}`);
  const keys = {
    ArrowDown: () => moveTo(cursor.current + 1),
    ArrowUp: () => moveTo(cursor.current - 1),
    Home: () => moveTo(0),
    End: () => moveTo(-1),
    ' ': () => pressElement(`${prefix}${cursor.current}`),
    Tab: onClose,
  };
  const onKey = useEffectEvent((name) => (keys[name]?.(), name in keys));
  useEffect(() => watchKeys((name) => onKey(name)), []);
  // A moment later, so that the modal has noted which button gets the focus back.
  useEffect(() => {
    const timer = setTimeout(() => focusElement(`${prefix}0`));
    return () => clearTimeout(timer);
  }, [prefix]);
  return (index) => ({ id: `${prefix}${index}`, onFocus: () => (cursor.current = index) });
}

function Item({ icon, label, detail, danger, ...props }) {
  return (
    <Touchable wide role="menuitem" {...props} className="min-h-10 flex-row items-center gap-3 rounded-lg px-3 py-2">
      {icon ? <Icon name={icon} size={18} tone={danger ? 'bad' : 'accent-icon'} /> : null}
      <View className="flex-1">
        <Text variant="detail" tone={danger ? 'bad' : 'title'}>
          {label}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
    </Touchable>
  );
}

// A sheet of actions in a wide browser window: a menu at the pointer, or at its button if a key opened it.
export function MenuPanel({ title, actions, onClose, children }) {
  const [[place], window] = [useState(placeOfLastPress), useWindowDimensions()];
  const focusOf = useMenuKeys(actions.length, onClose);
  return (
    <>
      <View
        aria-hidden
        className="absolute inset-0"
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <Enter
        className="menu absolute rounded-xl border border-line bg-page"
        style={positionAt(place, window, actions.length)}
      >
        <ScrollView>
          <View className="gap-1 px-4 pb-1 pt-3">
            <Text variant="caption" weight="semibold" numberOfLines={1}>
              {title}
            </Text>
            {children}
          </View>
          <View role="menu" aria-label={title} className="p-1">
            {actions.map((action, index) => (
              <Item key={action.label} {...action} {...focusOf(index)} />
            ))}
          </View>
        </ScrollView>
      </Enter>
    </>
  );
}
