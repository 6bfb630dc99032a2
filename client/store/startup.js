import { create } from 'zustand';

// `settings` are the server's app settings, or null while none are known. `pendingLink` waits for a sign-in.
export const useStartup = create(() => ({
  checked: false,
  started: false,
  settings: null,
  locked: false,
  pendingLink: null,
}));
