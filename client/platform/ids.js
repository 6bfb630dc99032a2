import { getRandomBytes } from 'expo-crypto';

// randomUUID is missing from a browser page that is served over plain HTTP.
export const randomId = () => Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
