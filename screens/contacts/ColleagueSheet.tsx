import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { MenuSheet } from '@/components/design-system/MenuSheet';
import { useServices } from '@/contexts/ServicesContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useContactBook } from '@/hooks/contacts/useContactBook';
import { dial, useReach } from '@/hooks/contacts/useReach';
import { useTranslate } from '@/hooks/useTranslate';
import { showToast } from '@/stores/overlays';
import type { Person } from '@/types/account';

type ColleagueSheetProps = { colleague: Person; onClose(): void };

export function ColleagueSheet({
  colleague: { id, displayName: name, email, companyName },
  onClose,
}: ColleagueSheetProps) {
  const t = useTranslate();
  const router = useRouter();
  const { api, trpc } = useServices();
  const { put } = useWorkspace().contacts;
  const { chat, mail } = useReach();
  const phone = useQuery(trpc.contacts.linkableProfile.queryOptions({ email })).data?.phone;
  const saved = useContactBook().data?.contacts.find((contact) => contact.email === email);

  async function save() {
    try {
      put(await api.contacts.create.mutate({ type: 'person', name, email, orgName: companyName, linkEnabled: true }));
      showToast({ tone: 'good', message: t('contacts.colleagues.added', { name }) });
    } catch (error) {
      showToast({ tone: 'bad', message: t.failure(error) });
    }
  }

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
