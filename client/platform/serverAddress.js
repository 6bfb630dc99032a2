import Constants from 'expo-constants';

// app.config.js takes it from EXPO_PUBLIC_API_URL.
export const SERVER_URL = (Constants.expoConfig.extra?.apiUrl ?? '').replace(/\/$/, '');
