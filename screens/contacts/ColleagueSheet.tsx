import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { MenuSheet } from '@/components/design-system/MenuSheet';
import { useServices } from '@/contexts/ServicesContext';
import { dial, useReach } from '@/hooks/contacts/useReach';
import { useSaveAsContact } from '@/hooks/contacts/useSaveAsContact';
import { useTranslate } from '@/hooks/useTranslate';
import type { Person } from '@/types/account';

type ColleagueSheetProps = { colleague: Person; onClose(): void };

export function ColleagueSheet({ colleague, onClose }: ColleagueSheetProps) {
  const { id, displayName: name, email } = colleague;
  const t = useTranslate();
  const router = useRouter();
  const { trpc } = useServices();
  const { chat, mail } = useReach();
  const phone = useQuery(trpc.contacts.linkableProfile.queryOptions({ email })).data?.phone;
  const { saved, save } = useSaveAsContact(colleague);

  return (
    <MenuSheet
      title={name}
      onClose={onClose}
      items={[
        { icon: MessageCircle, label: t('contacts.reach.chat'), onPress: () => chat(email, id) },
        {
          icon: Phone,
          label: t('contacts.reach.call'),
          detail: phone ?? undefined,
          disabled: !phone,
          onPress: () => dial(t, phone ?? ''),
        },
        { icon: Mail, label: t('common.email'), detail: email, onPress: () => mail(email) },
        saved
          ? {
              icon: BookUser,
              label: t('contacts.colleagues.open'),
              onPress: () => router.push(`/contacts/${saved.id}`),
            }
          : { icon: UserPlus, label: t('contacts.colleagues.add'), onPress: save },
      ]}
    />
  );
}
