import { Platform, Text, type TextProps } from 'react-native';
import { TEXT_GROWTH } from '@/constants/tokens';
import { classes } from '@/lib/classes';

// A phone has a font file for each weight; the web has one variable font.
const WEIGHTS = Platform.select({
  web: { regular: 'font-web font-normal', semibold: 'font-web font-semibold', bold: 'font-web font-bold' },
  default: { regular: 'font-face-regular', semibold: 'font-face-semibold', bold: 'font-face-bold' },
});

const VARIANTS = {
  title: ['text-title', 'bold'],
  lead: ['text-lead', 'bold'],
  heading: ['text-heading', 'semibold'],
  control: ['text-control', 'regular'],
  label: ['text-body', 'semibold'],
  body: ['text-body', 'regular'],
  detail: ['text-detail', 'regular'],
  caption: ['text-caption', 'regular'],
  section: ['text-caption uppercase tracking-wide', 'semibold'],
  tag: ['text-tag', 'bold'],
} as const;

const GROWTH: Partial<Record<keyof typeof VARIANTS, number>> = {
  title: TEXT_GROWTH.slight,
  lead: TEXT_GROWTH.limited,
  tag: TEXT_GROWTH.limited,
};

const TONES = {
  main: 'text-main',
  secondary: 'text-secondary',
  quiet: 'text-quiet',
  link: 'text-link',
  help: 'text-help',
  good: 'text-good',
  caution: 'text-caution',
  bad: 'text-bad',
  external: 'text-external',
  'on-filled': 'text-on-filled',
};

export type Tone = keyof typeof TONES;

export type AppTextProps = TextProps & { variant?: keyof typeof VARIANTS; tone?: Tone; weight?: keyof typeof WEIGHTS };

export function textClasses({ variant = 'body', tone = 'main', weight }: AppTextProps) {
  const [size, usualWeight] = VARIANTS[variant];
  return classes(size, WEIGHTS[weight ?? usualWeight], TONES[tone]);
}

export function AppText({ variant = 'body', tone, weight, className, ...props }: AppTextProps) {
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={GROWTH[variant] ?? TEXT_GROWTH.full}
      className={classes(textClasses({ variant, tone, weight }), 'web:break-keep', className)}
      {...props}
    />
  );
}
