import type { Message } from '@/types/chat';
import type { EventNews } from '@/types/notifications';
import type { Unsubscribe } from '../Signal';

export type PushNotification = ({ message: Message } | { news: EventNews }) & {
  /** The system showed it and the user tapped it. Otherwise it has just arrived, and the app shows it. */
  wasTapped: boolean;
};

export type DevicePush = {
  /** Called at each sign-in and each signed-in launch, so it must not ask for a permission. */
  register(): Promise<void>;
  /** Called at every sign-out, chosen or forced. */
  unregister(): Promise<void>;
  onNotification(handler: (notification: PushNotification) => void): Unsubscribe;
};
