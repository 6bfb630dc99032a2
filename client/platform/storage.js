import AsyncStorage from '@react-native-async-storage/async-storage';

// Everything here is a copy or a convenience, so a full or failing store must not stop the app.
const orElse = (fallback, work) => work().catch(() => fallback);
const keysUnder = async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

export const storage = {
  read: (key) => orElse(null, async () => JSON.parse(await AsyncStorage.getItem(key))),
  write: (key, value) => orElse(null, async () => AsyncStorage.setItem(key, JSON.stringify(value))),
  remove: (key) => orElse(null, async () => AsyncStorage.removeItem(key)),
  readAll: (prefix) =>
    orElse([], async () => {
      const rows = await AsyncStorage.multiGet(await keysUnder(prefix));
      return rows.map(([key, text]) => ({
        name: key.slice(prefix.length),
        value: JSON.parse(text),
        size: text.length,
      }));
    }),
  removeAll: (prefix) => orElse(null, async () => AsyncStorage.multiRemove(await keysUnder(prefix))),
};
