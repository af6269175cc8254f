import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/contexts/PaletteContext';
import { useTranslate } from '@/hooks/useTranslate';
import type { Tone } from './AppText';

type SpinnerProps = { tone?: Tone };

export function Spinner({ tone = 'link' }: SpinnerProps) {
  const t = useTranslate();
  const { colors } = usePalette();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[tone]} />;
}
