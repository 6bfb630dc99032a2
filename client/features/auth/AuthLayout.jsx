import { Stack } from 'expo-router';
import { STACK_OPTIONS } from '@/components/StackLayout';
import { useSession } from '@/store/session';

export function AuthLayout() {
  const isSignedIn = useSession(({ me }) => Boolean(me));
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-up" />
        <Stack.Screen name="forgot-password" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="join" />
      </Stack.Protected>
    </Stack>
  );
}
