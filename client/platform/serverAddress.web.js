// The server hands out the web build itself. Only Expo's development server needs to be told where it is.
export const serverUrl = () => (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || window.location.origin;

// A browser goes to another server by its address bar.
export const keepServerUrl = null;
