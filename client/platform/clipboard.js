import * as Clipboard from 'expo-clipboard';

export const copyText = (text) => Clipboard.setStringAsync(text);
