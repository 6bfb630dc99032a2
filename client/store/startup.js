import { create } from 'zustand';

// `settings` are the server's app settings, or null while none are known. `pendingLink` waits for a sign-in.
export const useStartup = create(() => ({
  checked: false,
  started: false,
  settings: null,
  locked: false,
  pendingLink: null,
}));

// Where the device keeps the server's settings.
export const SAVED_SETTINGS = 'settings';
