import { Stack } from 'expo-router';

export const STACK_OPTIONS = { headerShown: false };

export const StackLayout = () => <Stack screenOptions={STACK_OPTIONS} />;
