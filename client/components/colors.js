import { useColorScheme } from 'react-native';
import { PALETTES } from '@/config/theme';
import { useAppearance } from '@/store/appearance';

export function useScheme() {
  const [{ appearance }, ofSystem] = [useAppearance(), useColorScheme()];
  return (appearance === 'system' ? ofSystem : appearance) === 'dark' ? 'dark' : 'light';
}

// The raw values of the colour roles, for what takes no className: icons, charts, the calendar.
export const useColors = () => PALETTES[useScheme()];

// The ground and the text colour of badges, notices and toasts.
export const TONES = {
  neutral: { ground: 'bg-chip', text: 'body', icon: 'information-circle-outline' },
  accent: { ground: 'bg-tint', text: 'accent-text', icon: 'information-circle-outline' },
  info: { ground: 'bg-info-tint', text: 'info', icon: 'information-circle-outline' },
  good: { ground: 'bg-good-tint', text: 'good', icon: 'checkmark-circle-outline' },
  waiting: { ground: 'bg-waiting-tint', text: 'waiting', icon: 'warning-outline' },
  bad: { ground: 'bg-bad-tint', text: 'bad', icon: 'alert-circle-outline' },
};
