import { create } from 'zustand';
import { forceScheme } from '@/platform/page';
import { storage } from '@/platform/storage';

const STORED_AS = 'appearance';

export const APPEARANCES = ['system', 'light', 'dark'];

// It belongs to the device, so it outlasts a sign-out.
export const useAppearance = create(() => ({ appearance: 'system' }));

function apply(appearance) {
  useAppearance.setState({ appearance });
  forceScheme(appearance === 'system' ? null : appearance);
}

export function chooseAppearance(appearance) {
  apply(appearance);
  storage.write(STORED_AS, appearance);
}

storage.read(STORED_AS).then((stored) => stored && apply(stored));
