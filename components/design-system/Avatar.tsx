import { View } from 'react-native';
import { ACCENTS } from '@/constants/tokens';
import { AppText } from './AppText';
import { Glyph, type Icon } from './Glyph';

type AvatarProps = {
  /** Chooses the colour, which is then the same everywhere and for everyone. */
  id: string;
  name: string;
  icon?: Icon;
  size?: number;
};

const accentFor = (id: string) => ACCENTS[[...id].reduce((sum, part) => sum + part.charCodeAt(0), 0) % ACCENTS.length];

export function Avatar({ id, name, icon, size = 40 }: AvatarProps) {
  const [initial] = name;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full web:select-none"
      style={{ width: size, height: size, backgroundColor: accentFor(id) }}
    >
      {icon ? (
        <Glyph icon={icon} tone="on-filled" size={size * 0.46} />
      ) : (
        <AppText variant={size > 48 ? 'lead' : 'label'} tone="on-filled" allowFontScaling={false}>
          {initial?.toUpperCase()}
        </AppText>
      )}
    </View>
  );
}
