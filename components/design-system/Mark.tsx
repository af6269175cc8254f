import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/contexts/PaletteContext';

type MarkProps = { size: number };

/** A courtyard with an open gate, as in `assets/mark.svg`. */
export function Mark({ size }: MarkProps) {
  const { colors } = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={16} fill={colors.filled} />
      <Path
        d="M26 47h-4a5 5 0 0 1-5-5V22a5 5 0 0 1 5-5h20a5 5 0 0 1 5 5v20a5 5 0 0 1-5 5h-4"
        fill="none"
        stroke={colors['on-filled']}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Circle cx={32} cy={32} r={5} fill={colors['on-filled']} />
    </Svg>
  );
}
