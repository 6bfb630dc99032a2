// The Android channel that the app makes and that the server's pushes name.
export const PUSH_CHANNEL = 'default';
