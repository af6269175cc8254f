import type { DevicePermissions, PermissionName, PermissionStatus } from './DevicePermissions';

// A browser prompts only when the thing itself is used.
const BROWSER: Partial<Record<PermissionName, { name: globalThis.PermissionName; prompt(): Promise<unknown> }>> = {
  camera: {
    name: 'camera',
    async prompt() {
      const stream = await navigator.mediaDevices.getUserMedia({ video: true });
      stream.getTracks().forEach((track) => track.stop());
    },
  },
  location: {
    name: 'geolocation',
    prompt: () =>
      new Promise((resolve, reject) =>
        navigator.geolocation.getCurrentPosition(resolve, reject, { maximumAge: Infinity }),
      ),
  },
  notifications: {
    name: 'notifications',
    async prompt() {
      if ((await Notification.requestPermission()) !== 'granted') throw new Error('Not allowed');
    },
  },
};

/** Null where this browser has no such permission, as on a site without https. */
async function lookUp(permission: PermissionName) {
  const name = BROWSER[permission]?.name;
  return name && window.isSecureContext ? navigator.permissions.query({ name }).catch(() => null) : null;
}

async function status(name: PermissionName): Promise<PermissionStatus> {
  // Photos come through the file dialog, which needs no permission.
  if (name === 'photos') return 'granted';
  const state = (await lookUp(name))?.state ?? 'unavailable';
  return state === 'prompt' ? 'notAsked' : state;
}

export const realPermissions: DevicePermissions = {
  status,

  async request(name) {
    const current = await status(name);
    if (current !== 'notAsked') return current;
    try {
      await BROWSER[name]?.prompt();
      return 'granted';
    } catch {
      return status(name);
    }
  },

  watch(name, listener) {
    const watched = lookUp(name);
    void watched.then((permission) => permission?.addEventListener('change', listener));
    return () => void watched.then((permission) => permission?.removeEventListener('change', listener));
  },
};
