// Each role of LOOK.md as [light, dark]. Screens use them as Tailwind colours: bg-card, text-muted, border-line.
const ROLES = {
  page: ['#ffffff', '#020617'],
  card: ['#f8fafc', '#0f172a'],
  chip: ['#f1f5f9', '#1e293b'],
  line: ['#e2e8f0', '#334155'],
  title: ['#1e293b', '#f8fafc'],
  body: ['#475569', '#cbd5e1'],
  muted: ['#64748b', '#94a3b8'],
  accent: ['#fb923c', '#fb923c'],
  'on-accent': ['#0f172a', '#0f172a'],
  'accent-text': ['#c2410c', '#fdba74'],
  'accent-icon': ['#ea580c', '#fb923c'],
  tint: ['#ffedd5', '#431407'],
  info: ['#1e40af', '#bfdbfe'],
  'info-tint': ['#dbeafe', '#172554'],
  good: ['#166534', '#bbf7d0'],
  'good-tint': ['#dcfce7', '#052e16'],
  waiting: ['#92400e', '#fde68a'],
  'waiting-tint': ['#fef3c7', '#451a03'],
  bad: ['#991b1b', '#fecaca'],
  'bad-tint': ['#fee2e2', '#450a0a'],
  danger: ['#dc2626', '#dc2626'],
  white: ['#ffffff', '#ffffff'],
  scrim: ['#0f172a', '#000000'],
};

const palette = (index) => Object.fromEntries(Object.entries(ROLES).map(([role, shades]) => [role, shades[index]]));

export const PALETTES = { light: palette(0), dark: palette(1) };

export const FONTS = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' };
