import type { Unsubscribe } from '../../Signal';

export type PermissionName = 'camera' | 'photos' | 'location' | 'contacts' | 'notifications';

/** `limited` is access to chosen photos or contacts only. `unavailable` is what a browser does not have at all. */
export type PermissionStatus = 'granted' | 'limited' | 'denied' | 'notAsked' | 'unavailable';

export const isAllowed = (status: PermissionStatus | undefined) => status === 'granted' || status === 'limited';

export type DevicePermissions = {
  /** Never prompts. */
  status(name: PermissionName): Promise<PermissionStatus>;
  /** Prompts, unless the user has already decided. */
  request(name: PermissionName): Promise<PermissionStatus>;
  /** Only in a browser, whose settings change while the page stays in front. */
  watch?(name: PermissionName, listener: () => void): Unsubscribe;
};
