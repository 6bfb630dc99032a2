import * as LocalAuthentication from 'expo-local-authentication';

export const hasBiometrics = async () =>
  (await LocalAuthentication.hasHardwareAsync()) && LocalAuthentication.isEnrolledAsync();

export const confirmIdentity = async (promptMessage) =>
  (await LocalAuthentication.authenticateAsync({ promptMessage })).success;
