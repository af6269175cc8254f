import { useRouter } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { View } from 'react-native';
import { ContactAvatar } from '@/components/contacts/ContactAvatar';
import { AppText } from '@/components/design-system/AppText';
import { emailsOf, formatBusinessNumber, phonesOf } from '@/domain/contacts/details';
import { dial, useReach } from '@/hooks/contacts/useReach';
import { useTranslate } from '@/hooks/useTranslate';
import type { Contact } from '@/types/contacts/contact';
import { ActionTiles } from '../ActionTiles';
import { dotted } from '../wording';

type ContactHeadingProps = { contact: Contact };

/** Who this is, and the ways to reach them. */
export function ContactHeading({ contact }: ContactHeadingProps) {
  const t = useTranslate();
  const router = useRouter();
  const { chat, mail } = useReach();
  const { type, name, title, orgName, businessNumber, linkedUserId } = contact;
  const [[phone = ''], [email = '']] = [phonesOf(contact), emailsOf(contact)];
  const about =
    type === 'person'
      ? dotted(title, orgName)
      : dotted(t(`contactFields.types.${type}`), formatBusinessNumber(businessNumber ?? ''));
  const schedule = {
    icon: CalendarPlus,
    label: t('clients.schedule'),
    onPress: () => router.push(`/contacts/${contact.id}/schedule`),
  };

  return (
    <>
      <View className="flex-row items-center gap-3">
        <ContactAvatar contact={contact} size={60} />
        <View className="flex-1">
          <AppText role="heading" variant="lead" selectable>
            {name}
          </AppText>
          {!!about && <AppText tone="secondary">{about}</AppText>}
        </View>
      </View>
      <ActionTiles
        actions={[
          {
            icon: MessageCircle,
            label: t('contacts.reach.chat'),
            disabled: !email,
            onPress: () => chat(email, linkedUserId),
          },
          { icon: Phone, label: t('contacts.reach.call'), disabled: !phone, onPress: () => dial(t, phone) },
          { icon: Mail, label: t('common.email'), disabled: !email, onPress: () => mail(email) },
          ...(type === 'person' ? [] : [schedule]),
        ]}
      />
    </>
  );
}
