import { Stack } from 'expo-router';
import { STACK_OPTIONS } from '@/components/StackLayout';
import { useGate } from './useGate';

export function GateLayout() {
  const gate = useGate() ?? 'maintenance';
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      {['update', 'maintenance', 'unlock', 'switching', 'two-step'].map((name) => (
        <Stack.Protected key={name} guard={gate === name}>
          <Stack.Screen name={name} />
        </Stack.Protected>
      ))}
    </Stack>
  );
}
