import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { showHint } from '@/platform/page';
import { useColors } from './colors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: ['bg-accent', 'on-accent'],
  secondary: ['bg-chip', 'title'],
  outline: ['border border-line bg-page', 'title'],
  danger: ['bg-danger', 'white'],
  link: ['', 'accent-text'],
};

// Busy for as long as the promise that `onPress` returns.
function usePress(onPress) {
  const [isWaiting, setWaiting] = useState(false);
  function press() {
    const result = onPress?.();
    if (!result?.finally) return undefined;
    setWaiting(true);
    return result.finally(() => setWaiting(false));
  }
  return [press, isWaiting];
}

export function Button({ title, icon, variant = 'primary', small, busy, disabled, onPress, className = '', ...props }) {
  const [ground, tone] = VARIANTS[variant];
  const colors = useColors();
  const [press, isWaiting] = usePress(onPress);
  const isBusy = Boolean(busy || isWaiting);
  const size = small || variant === 'link' ? 'min-h-11 px-3' : 'min-h-[52px] px-4';
  return (
    <Touchable
      aria-label={title}
      {...props}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      dims={!isBusy}
      onPress={press}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-lg py-2 ${size} ${ground} ${className}`}
    >
      {isBusy ? <ActivityIndicator aria-hidden size="small" color={colors[tone]} /> : null}
      {icon && !isBusy ? <Icon name={icon} tone={tone} /> : null}
      <Text variant={small ? 'label' : 'strong'} tone={tone} className="shrink text-center">
        {title}
      </Text>
    </Touchable>
  );
}

const ICON_VARIANTS = { plain: ['', 'title'], primary: ['bg-accent', 'on-accent'], secondary: ['bg-chip', 'title'] };

export function IconButton({
  icon,
  label,
  variant = 'plain',
  tone,
  count,
  onPress,
  disabled,
  className = '',
  ...props
}) {
  const [ground, color] = ICON_VARIANTS[variant];
  const [press, isWaiting] = usePress(onPress);
  return (
    <Touchable
      aria-label={count ? `${label} (${count})` : label}
      onHoverIn={(event) => showHint(event, label)}
      {...props}
      disabled={disabled || isWaiting}
      onPress={press}
      className={`h-11 w-11 items-center justify-center rounded-full ${ground} ${className}`}
    >
      <Icon name={icon} size={24} tone={tone ?? color} />
      <Count count={count} />
    </Touchable>
  );
}

// A red number on the corner of its parent.
export function Count({ count }) {
  if (!count) return null;
  return (
    <View className="absolute right-0 top-0 min-w-[18px] items-center rounded-full bg-danger px-1 py-px">
      <Text variant="caption" weight="bold" tone="white" allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
