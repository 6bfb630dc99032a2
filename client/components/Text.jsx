import { Text as NativeText } from 'react-native';
import { useFormat } from '@/store';

// `growth` limits the phone's text setting for what is large already, so that a title or an amount keeps to its line.
const VARIANTS = {
  title: { size: 'text-2xl', weight: 'bold', tone: 'title', level: 1, growth: 1.25 },
  longTitle: { size: 'text-[17px]/6', weight: 'bold', tone: 'title', level: 1, growth: 1.25 },
  heading: { size: 'text-lg', weight: 'bold', tone: 'title', level: 2, growth: 1.75 },
  group: { size: 'text-sm uppercase tracking-wide', weight: 'semibold', tone: 'muted', level: 2 },
  figure: { size: 'text-3xl', weight: 'bold', tone: 'title', growth: 1.25 },
  stat: { size: 'text-xl', weight: 'bold', tone: 'title', growth: 1.6 },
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
// Inter's tabular hyphen is as wide as a digit, which would tear a name such as INV-0001 apart.
const isHyphenated = (text) => typeof text === 'string' && /\w-\w/.test(text);

export function Text({ variant = 'body', tone, weight, tabular, className = '', style, ...props }) {
  const look = VARIANTS[variant];
  return (
    <NativeText
      {...(look.level && { role: 'heading', 'aria-level': look.level })}
      maxFontSizeMultiplier={look.growth}
      {...props}
      className={`${look.size} ${WEIGHTS[weight ?? look.weight]} ${COLORS[tone] ?? COLORS[look.tone]} ${className}`}
      style={tabular && !isHyphenated(props.children) ? [TABULAR, style] : style}
    />
  );
}

export function Amount({ value, currency, variant = 'strong', ...props }) {
  const { money } = useFormat(currency);
  return (
    <Text variant={variant} tabular role={undefined} aria-level={undefined} {...props}>
      {money(value)}
    </Text>
  );
}
