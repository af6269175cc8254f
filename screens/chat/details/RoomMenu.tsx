import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Building2 from 'lucide-react-native/icons/building-2';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Link from 'lucide-react-native/icons/link';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { IconButton } from '@/components/design-system/IconButton';
import { MenuSheet } from '@/components/design-system/MenuSheet';
import { partnerIn, titleOf } from '@/domain/chat/rooms';
import { useBlocking } from '@/hooks/chat/useBlocking';
import { useViewpoint } from '@/hooks/chat/useChat';
import { useRoomActions } from '@/hooks/chat/useRoomActions';
import { useTieChoice } from '@/hooks/clients/useTieChoice';
import { useOpenInTab } from '@/hooks/useOpenInTab';
import { useTranslate } from '@/hooks/useTranslate';
import type { Room } from '@/types/chat';
import { ClientChooser } from '../../clients/ClientChooser';
import { AddMembersSheet } from './AddMembersSheet';
import { FilesSheet } from './FilesSheet';
import { MembersSheet } from './MembersSheet';
import { RenameSheet } from './RenameSheet';

type RoomMenuProps = { room: Room };

/** The button in a room's bar, its menu, and the sheets that the menu leads to. */
export function RoomMenu({ room }: RoomMenuProps) {
  const t = useTranslate();
  const router = useRouter();
  const viewpoint = useViewpoint();
  const { block } = useBlocking();
  const { pin, mute, leave } = useRoomActions(room, () => router.dismissTo('/chats'));
  const [open, setOpen] = useState<'menu' | 'client' | 'members' | 'files' | 'add' | 'rename' | null>(null);
  const close = () => setOpen(null);
  const partner = partnerIn(room, viewpoint);
  const openInTab = useOpenInTab();
  const { client, suggested, ...tie } = useTieChoice({ kind: 'room', id: room.id });
  const canWrite = !room.readOnly;

  // A direct room stays a pair, so adding people starts a group.
  const addMembers = () => (partner ? router.push(`/chats/new?with=${partner.id}`) : setOpen('add'));

  const items = [
    !!client && {
      icon: Building2,
      label: client.name,
      detail: t('clients.client'),
      onPress: () => openInTab(`/contacts/${client.id}`),
    },
    !!suggested && {
      icon: Building2,
      label: t('clients.tie.suggested', { name: suggested.name }),
      detail: t('clients.tie.why'),
      onPress: () => tie.acceptSuggested(suggested),
    },
    { icon: Users, label: t('chat.members.title'), onPress: () => setOpen('members') },
    { icon: Paperclip, label: t('chat.files.title'), onPress: () => setOpen('files') },
    canWrite && { icon: UserPlus, label: t('chat.members.add'), onPress: addMembers },
    canWrite &&
      room.type === 'group' && { icon: Pencil, label: t('chat.menu.rename'), onPress: () => setOpen('rename') },
    { icon: Link, label: tie.actionLabel, onPress: () => setOpen('client') },
    pin,
    mute,
    !!partner &&
      canWrite && { icon: Ban, label: t('chat.blocking.block'), destructive: true, onPress: () => block(partner) },
    leave,
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label={t('chat.menu.title')} onPress={() => setOpen('menu')} />
      {open === 'menu' && <MenuSheet title={titleOf(room, viewpoint)} items={items} onClose={close} />}
      {open === 'client' && <ClientChooser client={client} effect={tie.effect} onChange={tie.change} onClose={close} />}
      {open === 'members' && <MembersSheet roomId={room.id} onClose={close} />}
      {open === 'files' && <FilesSheet roomId={room.id} onClose={close} />}
      {open === 'add' && <AddMembersSheet room={room} onClose={close} />}
      {open === 'rename' && <RenameSheet room={room} onClose={close} />}
    </>
  );
}
