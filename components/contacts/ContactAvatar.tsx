import Building2 from 'lucide-react-native/icons/building-2';
import Store from 'lucide-react-native/icons/store';
import type { Contact } from '@/types/contacts/contact';
import { Avatar } from '../design-system/Avatar';

const ICONS = { person: undefined, individualBusiness: Store, corporation: Building2 };

type ContactAvatarProps = { contact: Contact; size?: number };

/** A linked contact has the colour that the person has in chat. */
export function ContactAvatar({ contact: { id, linkedUserId, name, type }, size }: ContactAvatarProps) {
  return <Avatar id={linkedUserId ?? id} name={name} icon={ICONS[type]} size={size} />;
}
