import { useColorScheme } from 'react-native';
import { paletteOf } from '#domain/look.js';
import { PALETTES } from '@/config/theme';
import { useAppearance } from '@/store/appearance';
import { useSession } from '@/store/session';

export function useScheme() {
  const [{ appearance }, ofSystem] = [useAppearance(), useColorScheme()];
  return (appearance === 'system' ? ofSystem : appearance) === 'dark' ? 'dark' : 'light';
}

// The accent's roles in the firm's own colour, for its portal users. Null for anyone else.
export function useBrandRoles() {
  const [scheme, brandColor] = [useScheme(), useSession(({ me }) => me?.kind === 'client' && me.workspace?.brandColor)];
  if (!brandColor) return null;
  const { fill, onFill, text, tint } = paletteOf(brandColor)[scheme];
  return { accent: fill, 'on-accent': onFill, 'accent-text': text, 'accent-icon': text, tint };
}

// The raw values of the colour roles, for what takes no className: icons, charts, the calendar.
export function useColors() {
  const [palette, brand] = [PALETTES[useScheme()], useBrandRoles()];
  return brand ? { ...palette, ...brand } : palette;
}

// The ground and the text colour of badges, notices and toasts.
export const TONES = {
  neutral: { ground: 'bg-chip', text: 'body', icon: 'information-circle-outline' },
  accent: { ground: 'bg-tint', text: 'accent-text', icon: 'information-circle-outline' },
  info: { ground: 'bg-info-tint', text: 'info', icon: 'information-circle-outline' },
  good: { ground: 'bg-good-tint', text: 'good', icon: 'checkmark-circle-outline' },
  waiting: { ground: 'bg-waiting-tint', text: 'waiting', icon: 'warning-outline' },
  bad: { ground: 'bg-bad-tint', text: 'bad', icon: 'alert-circle-outline' },
};
