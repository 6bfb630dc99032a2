import Constants from 'expo-constants';

export const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL ?? Constants.expoConfig.extra?.apiUrl ?? '').replace(
  /\/$/,
  '',
);
