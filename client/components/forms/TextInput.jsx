import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput as NativeInput, View } from 'react-native';
import { IconButton } from '../Button';
import { Content } from '../Card';
import { useColors } from '../colors';
import { Icon } from '../Icon';
import { boxClass, FieldFrame } from './FieldFrame';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };
const KINDS = {
  email: { ...VERBATIM, inputMode: 'email', icon: 'mail-outline' },
  phone: { inputMode: 'tel', icon: 'call-outline' },
  url: { ...VERBATIM, inputMode: 'url' },
  code: VERBATIM,
};

export function TextInput({ kind, ...given }) {
  const {
    label,
    hideLabel,
    help,
    error,
    className,
    icon,
    suffix,
    value,
    onChange,
    disabled,
    rows = 3,
    dense,
    ...props
  } = { ...KINDS[kind], ...given };
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);
  const track = (focused, handler) => (event) => {
    setFocused(focused);
    handler?.(event);
  };
  return (
    <FieldFrame {...{ label, hideLabel, help, error, className }}>
      <View className={`${dense ? 'px-[7px]' : 'px-3'} ${boxClass({ error, isFocused, disabled, dense })}`}>
        {icon ? <Icon name={icon} /> : null}
        <NativeInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value ?? ''}
          onChangeText={onChange}
          readOnly={disabled}
          placeholderTextColor={colors.muted}
          // The field grows instead. Only then does iOS scroll the page to keep the cursor above the keyboard.
          scrollEnabled={!props.multiline}
          style={props.multiline && !dense ? { minHeight: 24 + rows * 22, textAlignVertical: 'top' } : undefined}
          {...props}
          onFocus={track(true, props.onFocus)}
          onBlur={track(false, props.onBlur)}
          className={`w-0 flex-1 font-regular text-title ${dense ? 'py-2 text-sm' : 'py-3 text-[16px]'} ${dense === 'figure' ? 'text-right' : ''}`}
        />
        <Content variant="detail" tone="body">
          {suffix}
        </Content>
      </View>
    </FieldFrame>
  );
}

export function PasswordInput({ isNew, ...props }) {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  const eye = (
    <IconButton
      icon={isShown ? 'eye-off-outline' : 'eye-outline'}
      label={t(isShown ? 'form.hideText' : 'form.showText')}
      tone="muted"
      onPress={() => setShown(!isShown)}
      className="-mr-2"
    />
  );
  return (
    <TextInput
      kind="code"
      icon="lock-closed-outline"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry={!isShown}
      suffix={eye}
      {...props}
    />
  );
}
