import { useRouter } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Shield from 'lucide-react-native/icons/shield';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { Icon } from '@/components/design-system/Glyph';
import { MenuSheet, type MenuItem } from '@/components/design-system/MenuSheet';
import { useServices } from '@/contexts/ServicesContext';
import { useUser } from '@/contexts/WorkspaceContext';
import { showFailure } from '@/hooks/showFailure';
import { useTranslate } from '@/hooks/useTranslate';
import { askToConfirm } from '@/stores/overlays';
import type { Member } from '@/types/company';

type MemberAct = 'makeAdmin' | 'makeMember' | 'deactivate' | 'reactivate';

type MemberMenuProps = { member: Member; onHandOver(): void; onClose(): void };

export function MemberMenu({ member, onHandOver, onClose }: MemberMenuProps) {
  const t = useTranslate();
  const user = useUser();
  const router = useRouter();
  const { api, trpc, queryClient } = useServices();
  const { id: userId, displayName: name, role, active } = member;

  function offer(act: MemberAct, icon: Icon, perform: () => Promise<void>): MenuItem {
    const label = t(`admin.members.${act}.action`);
    const destructive = act === 'deactivate';
    const question = { title: t(`admin.members.${act}.question`, { name }), message: t(`admin.members.${act}.effect`) };

    async function onPress() {
      if (!(await askToConfirm({ ...question, confirmLabel: label, destructive }))) return;
      await perform().catch(showFailure);
      await queryClient.invalidateQueries(trpc.company.members.queryFilter());
    }
    return { icon, label, destructive, onPress };
  }

  async function removeRole() {
    await api.company.setRole.mutate({ userId, role: 'member' });
    if (userId === user.id) router.navigate('/');
  }

  async function deactivate() {
    await api.company.deactivate.mutate({ userId });
    if (userId === user.id) return;
    const work = await api.clients.previewHandover.query({ userId });
    if (Object.values(work).some((count) => count > 0)) onHandOver();
  }

  const items = [
    active &&
      role === 'member' &&
      offer('makeAdmin', Shield, () => api.company.setRole.mutate({ userId, role: 'admin' })),
    active && role === 'admin' && offer('makeMember', ShieldOff, removeRole),
    active && offer('deactivate', UserX, deactivate),
    !active && { icon: ArrowRightLeft, label: t('clients.handover.action'), onPress: onHandOver },
    !active && offer('reactivate', UserCheck, () => api.company.reactivate.mutate({ userId })),
  ];
  return <MenuSheet title={name} items={items} onClose={onClose} />;
}
