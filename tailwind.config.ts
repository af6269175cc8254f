import type { Config } from 'tailwindcss';
import { PALETTES, WIDE_FROM } from './constants/tokens';

// The theme provider sets these variables, so one class serves light and dark.
const colors = Object.fromEntries(Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`]));

export default {
  content: ['./{app,screens,components,contexts}/**/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's types declare no module
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    screens: { wide: `${WIDE_FROM}px` },
    fontFamily: {
      web: ['"Pretendard Variable"', 'system-ui', 'sans-serif'],
      'face-regular': ['Pretendard-Regular'],
      'face-semibold': ['Pretendard-SemiBold'],
      'face-bold': ['Pretendard-Bold'],
    },
    fontSize: {
      title: ['28px', '36px'],
      lead: ['22px', '28px'],
      heading: ['18px', '24px'],
      control: ['16px', '22px'],
      body: ['15px', '21px'],
      detail: ['13px', '18px'],
      caption: ['12px', '16px'],
      tag: ['11px', '14px'],
    },
    borderRadius: { none: '0', cell: '8px', control: '12px', card: '16px', chip: '20px', full: '9999px' },
    boxShadow: { resting: '0 1px 2px rgba(15, 23, 42, 0.05)', floating: '0 4px 12px rgba(15, 23, 42, 0.12)' },
    extend: { elevation: { resting: 1, floating: 6 } },
  },
} satisfies Config;
