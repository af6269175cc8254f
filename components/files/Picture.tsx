import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

export type PictureProps = { uri: string; fit?: 'cover' | 'contain' };

/** Fills its parent, which carries the label. expo-image's own disk cache would outlive a sign-out, so it is off. */
export function Picture({ uri, fit = 'cover' }: PictureProps) {
  return (
    <Image source={{ uri }} recyclingKey={uri} contentFit={fit} cachePolicy="memory" style={StyleSheet.absoluteFill} />
  );
}
