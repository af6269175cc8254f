const light = {
  page: '#F4F7FB',
  card: '#FFFFFF',
  /** Where the faint gradient of Home's cards and the compact bar ends. */
  'card-fade': '#EDF2F9',
  inset: '#E9EEF5',
  outline: '#CBD5E1',
  scrim: '#0F172A',
  main: '#1E293B',
  secondary: '#475569',
  /** On cards only: it lacks contrast on the page and on insets. */
  quiet: '#64748B',
  filled: '#2563EB',
  'filled-good': '#15803D',
  'filled-help': '#7C3AED',
  'filled-bad': '#DC2626',
  'on-filled': '#FFFFFF',
  link: '#2563EB',
  wash: '#EFF6FF',
  help: '#7C3AED',
  'help-wash': '#EDE9FE',
  good: '#15803D',
  'good-wash': '#DCFCE7',
  caution: '#B45309',
  bad: '#B91C1C',
  'bad-wash': '#FEE2E2',
  external: '#92400E',
  'external-wash': '#FEF3C7',
};

type ColorName = keyof typeof light;
type Palette = Record<ColorName, string>;

const dark: Palette = {
  ...light,
  page: '#0F172A',
  card: '#1E293B',
  'card-fade': '#182235',
  inset: '#334155',
  outline: '#475569',
  scrim: '#020617',
  main: '#F1F5F9',
  secondary: '#CBD5E1',
  quiet: '#94A3B8',
  link: '#60A5FA',
  wash: '#172554',
  help: '#A78BFA',
  'help-wash': '#2E1065',
  good: '#4ADE80',
  'good-wash': '#052E16',
  caution: '#FCD34D',
  bad: '#F87171',
  'bad-wash': '#450A0A',
  external: '#FCD34D',
  'external-wash': '#451A03',
};

export const PALETTES = { light, dark };

/** For avatars and calendars, in both schemes. White text on each meets WCAG AA. */
export const ACCENTS = ['#2563EB', '#0F766E', '#7C3AED', '#B45309', '#BE185D', '#15803D', '#475569'] as const;

/** Each accent's name, and its shade for text in each scheme. These meet WCAG AA on a card and on the accent's wash. */
export const ACCENT_INKS = {
  '#2563EB': { name: 'blue', light: '#1D4ED8', dark: '#93C5FD' },
  '#0F766E': { name: 'teal', light: '#115E59', dark: '#5EEAD4' },
  '#7C3AED': { name: 'violet', light: '#6D28D9', dark: '#C4B5FD' },
  '#B45309': { name: 'amber', light: '#92400E', dark: '#FCD34D' },
  '#BE185D': { name: 'pink', light: '#9D174D', dark: '#F9A8D4' },
  '#15803D': { name: 'green', light: '#166534', dark: '#86EFAC' },
  '#475569': { name: 'grey', light: '#334155', dark: '#CBD5E1' },
} as const;

/** From this width, the tabs become a rail and lists keep their detail beside them. */
export const WIDE_FROM = 900;

/** How far text follows a phone's large text setting. Less where words have little room, and would break apart. */
export const TEXT_GROWTH = { full: 2, limited: 1.5, slight: 1.3 };
