import { useQuery } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { isQuiet } from '@/domain/notifications';
import { useUnreadTitle } from '@/hooks/notifications/useUnreadTitle';
import { useIncomingLinks } from '@/hooks/useIncomingLinks';
import { useOpenInTab } from '@/hooks/useOpenInTab';
import { useRefetchOn } from '@/hooks/useRefetchOn';
import { useTranslate } from '@/hooks/useTranslate';
import type { PushNotification } from '@/lib/device/DevicePush';
import { showToast } from '@/stores/overlays';
import { alertFor, pathOf } from './alerts';

const PREVIEW_LENGTH = 100;

function previewOf(text: string) {
  const characters = [...text];
  return characters.length > PREVIEW_LENGTH ? `${characters.slice(0, PREVIEW_LENGTH).join('')}…` : text;
}

function usePushNotifications() {
  const t = useTranslate();
  const openInTab = useOpenInTab();
  const openPath = usePathname();
  const { device, trpc } = useServices();
  const { chat } = useWorkspace();
  const { data: settings } = useQuery(trpc.notifications.settings.queryOptions(undefined, { enabled: !!device.push }));

  const receive = useEffectEvent(async (notification: PushNotification) => {
    const path = pathOf(notification);
    const open = () => openInTab(path);
    if (notification.wasTapped) return open();
    if ('message' in notification) {
      if (path === openPath) return;
      // The first message of a room can come before the room does.
      if (!chat.store.getState().rooms[notification.message.roomId]) await chat.sync.catchUp();
    }

    const alert = alertFor(t, notification, chat.store.getState());
    if (!alert || !settings?.[`${alert.kind}Push`] || isQuiet(settings, device.clock.now())) return;
    showToast({
      message: settings.showText ? `${alert.heading}\n${previewOf(alert.text)}` : alert.heading,
      action: { label: t('notifications.alerts.open'), onPress: open },
    });
  });
  useEffect(() => device.push?.onNotification((notification) => void receive(notification)), [device]);
}

/** Whatever tab is open, opens links, shows pushes and the unread count, and follows settings changed elsewhere. */
export function NotificationKeeper() {
  useUnreadTitle();
  usePushNotifications();
  useIncomingLinks();
  useRefetchOn(useServices().trpc.notifications.pathKey(), ({ type }) => type === 'notifications.changed');
  return null;
}
