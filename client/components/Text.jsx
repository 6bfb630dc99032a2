import { Text as NativeText } from 'react-native';
import { useFormat } from '@/store';

const VARIANTS = {
  title: { size: 'text-2xl', weight: 'bold', tone: 'title', level: 1 },
  heading: { size: 'text-lg', weight: 'bold', tone: 'title', level: 2 },
  group: { size: 'text-sm uppercase tracking-wide', weight: 'semibold', tone: 'muted', level: 2 },
  figure: { size: 'text-3xl', weight: 'bold', tone: 'title' },
  stat: { size: 'text-xl', weight: 'bold', tone: 'title' },
  strong: { size: 'text-base', weight: 'semibold', tone: 'title' },
  body: { size: 'text-base', weight: 'regular', tone: 'body' },
  label: { size: 'text-sm', weight: 'semibold', tone: 'body' },
  detail: { size: 'text-sm', weight: 'regular', tone: 'muted' },
  caption: { size: 'text-xs', weight: 'regular', tone: 'muted' },
};

// Written out, so that Tailwind finds them.
const WEIGHTS = { regular: 'font-regular', semibold: 'font-semibold', bold: 'font-bold' };
const COLORS = {
  title: 'text-title',
  body: 'text-body',
  muted: 'text-muted',
  accent: 'text-accent-text',
  'accent-text': 'text-accent-text',
  'on-accent': 'text-on-accent',
  info: 'text-info',
  good: 'text-good',
  waiting: 'text-waiting',
  bad: 'text-bad',
  white: 'text-white',
};
const TABULAR = { fontVariant: ['tabular-nums'] };

export function Text({ variant = 'body', tone, weight, tabular, className = '', style, ...props }) {
  const look = VARIANTS[variant];
  return (
    <NativeText
      {...(look.level && { role: 'heading', 'aria-level': look.level })}
      {...props}
      className={`${look.size} ${WEIGHTS[weight ?? look.weight]} ${COLORS[tone] ?? COLORS[look.tone]} ${className}`}
      style={tabular ? [TABULAR, style] : style}
    />
  );
}

export function Amount({ value, variant = 'strong', ...props }) {
  const { money } = useFormat();
  return (
    <Text variant={variant} tabular role={undefined} aria-level={undefined} {...props}>
      {money(value)}
    </Text>
  );
}
