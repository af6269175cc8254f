import { View } from 'react-native';
import { useAttachmentImage } from '@/hooks/files/useAttachmentImage';
import type { Person } from '@/types/account';
import { Avatar } from './design-system/Avatar';
import { Picture } from './files/Picture';

function Photo({ url }: { url: string }) {
  const { data: uri } = useAttachmentImage(url.split('/').at(-1));
  if (!uri) return null;
  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden rounded-full bg-card">
      <Picture uri={uri} />
    </View>
  );
}

type PersonAvatarProps = {
  person: (Pick<Person, 'id' | 'displayName'> & Partial<Pick<Person, 'photoUrl'>>) | undefined;
  size?: number;
};

/** The initial shows until the photo is here, and stays where there is none or it is not the viewer's to see. */
export function PersonAvatar({ person, size = 40 }: PersonAvatarProps) {
  const initial = <Avatar id={person?.id ?? ''} name={person?.displayName ?? ''} size={size} />;
  if (!person?.photoUrl) return initial;
  return (
    <View style={{ width: size, height: size }}>
      {initial}
      <Photo url={person.photoUrl} />
    </View>
  );
}
