import { View } from 'react-native';
import { Content } from '../Card';
import { Text } from '../Text';

// The label above, and the error or the help below.
export function FieldFrame({ label, hideLabel, help, error, className = '', children }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      {label && !hideLabel ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text role="alert" variant="detail" tone="bad">
          {error}
        </Text>
      ) : (
        <Content variant="detail">{help}</Content>
      )}
    </View>
  );
}

export function boxClass({ error, isFocused, disabled, dense }) {
  const resting = isFocused ? 'border-accent-icon' : 'border-line web:focus-within:border-accent-icon';
  return `${dense ? 'min-h-10' : 'min-h-12'} flex-row items-center gap-2 rounded-lg border ${disabled ? 'bg-chip' : 'bg-card'} ${error ? 'border-danger' : resting}`;
}
