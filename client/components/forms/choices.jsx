import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Switch, View } from 'react-native';
import { Content } from '../Card';
import { useColors } from '../colors';
import { Icon } from '../Icon';
import { Pill, Pills } from '../Pills';
import { Text } from '../Text';
import { attempt, Touchable, useIsDisabled } from '../Touchable';
import { FieldFrame } from './FieldFrame';
import { TextInput } from './TextInput';

export function SwitchInput({ label, help, error, value, onChange, className, ...props }) {
  const colors = useColors();
  const disabled = useIsDisabled(props);
  const toggle = () => attempt(() => onChange(!value));
  return (
    <FieldFrame error={error} className={className}>
      <View className="flex-row items-center gap-3">
        <Pressable
          accessible={false}
          tabIndex={-1}
          disabled={disabled}
          onPress={toggle}
          className="min-h-11 flex-1 justify-center"
        >
          <Text tone="title">{label}</Text>
          <Content variant="detail">{help}</Content>
        </Pressable>
        <Switch
          aria-label={label}
          value={Boolean(value)}
          disabled={disabled}
          onValueChange={toggle}
          trackColor={{ true: colors.accent, false: colors.muted }}
          thumbColor={colors.white}
          activeThumbColor={colors['accent-text']}
          className="web:h-6"
        />
      </View>
    </FieldFrame>
  );
}

// In a row of boxes, a `shortLabel` is shown in place of the label, which screen readers still get.
export function Checkbox({ label, shortLabel, hideLabel, value, onChange, className = '', ...props }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      wide={!hideLabel && !shortLabel}
      disabled={props.disabled}
      writes={props.writes}
      className={`min-h-11 min-w-11 flex-row items-center ${shortLabel ? 'gap-0.5' : 'gap-3'} ${hideLabel ? 'justify-center' : ''} ${className}`}
    >
      <Icon name={value ? 'checkbox' : 'square-outline'} size={26} tone={value ? 'accent-icon' : 'muted'} />
      {hideLabel ? null : (
        <Text tone="title" variant={shortLabel ? 'caption' : 'body'} className={shortLabel ? '' : 'flex-1'}>
          {shortLabel ?? label}
        </Text>
      )}
    </Touchable>
  );
}

export function ChoiceInput({ options, value, onChange, disabled, ...frame }) {
  return (
    <FieldFrame {...frame}>
      <Pills wrap label={frame.label} {...{ options, value, onChange, disabled }} />
    </FieldFrame>
  );
}

// The tag that is being typed is already part of `value`, so saving at once does not lose it.
export function TagsInput({ value, onChange, className = '', ...props }) {
  const { t } = useTranslation();
  const [typing, setTyping] = useState({ text: '', added: null });
  const tags = (value ?? []).filter((tag) => tag !== typing.added);
  const finish = () => setTyping({ text: '', added: null });

  function change(typed) {
    const parts = typed.split(',');
    const text = parts.pop().trimStart();
    const done = [...new Set([...tags, ...parts.map((part) => part.trim()).filter(Boolean)])];
    const added = text && !done.includes(text.trim()) ? text.trim() : null;
    setTyping({ text, added });
    onChange(added ? [...done, added] : done);
  }

  return (
    <View className={className}>
      <TextInput
        icon="pricetag-outline"
        placeholder={t('form.tagsHint')}
        autoCapitalize="none"
        submitBehavior="submit"
        blurOnSubmit={false}
        {...props}
        value={typing.text}
        onChange={change}
        onSubmitEditing={finish}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {tags.map((tag) => (
          <Pill
            key={tag}
            label={tag}
            trailingIcon="close"
            aria-label={t('form.removeTag', { tag })}
            onPress={() => onChange(value.filter((other) => other !== tag))}
          />
        ))}
      </View>
    </View>
  );
}
