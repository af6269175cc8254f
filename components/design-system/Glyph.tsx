import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { usePalette } from '@/contexts/PaletteContext';
import type { Tone } from './AppText';

export type Icon = LucideIcon;

type GlyphProps = { icon: Icon; tone?: Tone; size?: number };

export function Glyph({ icon: Drawing, tone = 'secondary', size = 20 }: GlyphProps) {
  const { colors } = usePalette();
  return (
    <View aria-hidden>
      <Drawing color={colors[tone]} size={size} />
    </View>
  );
}
