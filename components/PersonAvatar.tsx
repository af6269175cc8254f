import type { Person } from '@/types/account';
import { Avatar } from './design-system/Avatar';

type PersonAvatarProps = { person: Pick<Person, 'id' | 'displayName'> | undefined; size?: number };

export function PersonAvatar({ person, size }: PersonAvatarProps) {
  return <Avatar id={person?.id ?? ''} name={person?.displayName ?? ''} size={size} />;
}
