import { parseJsonAs } from '@/domain/json';
import type { Device } from '@/lib/device/Device';
import type { PushNotification } from '@/lib/device/DevicePush';
import { Signal } from '@/lib/Signal';
import { serverEventSchema } from '@/types/events';

/** Push with no vendor: it overhears the app's own socket, so it works only while the app is open. */
export function localPush({ openSocket }: Device): Pick<Device, 'push' | 'openSocket'> {
  const arrivals = new Signal<PushNotification>();
  let isRegistered = false;

  function overhear(frame: string) {
    const event = parseJsonAs(serverEventSchema, frame);
    if (event?.type === 'message.new') arrivals.emit({ message: event.message, wasTapped: false });
    if (event?.type === 'event.news') arrivals.emit({ news: event.news, wasTapped: false });
  }

  return {
    push: {
      register: async () => void (isRegistered = true),
      unregister: async () => void (isRegistered = false),
      onNotification: (handler) => arrivals.listen(handler),
    },
    openSocket: (url, handlers) =>
      openSocket(url, {
        ...handlers,
        onFrame(frame) {
          handlers.onFrame(frame);
          if (isRegistered) overhear(frame);
        },
      }),
  };
}
