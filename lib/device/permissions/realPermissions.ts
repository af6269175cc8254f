import * as Contacts from 'expo-contacts';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import type { DevicePermissions, PermissionName, PermissionStatus } from './DevicePermissions';

type Answer = { status: string; granted: boolean; canAskAgain: boolean; accessPrivileges?: string };

const SYSTEM: Record<PermissionName, { read(): Promise<Answer>; ask(): Promise<Answer> }> = {
  camera: { read: ImagePicker.getCameraPermissionsAsync, ask: ImagePicker.requestCameraPermissionsAsync },
  photos: { read: ImagePicker.getMediaLibraryPermissionsAsync, ask: ImagePicker.requestMediaLibraryPermissionsAsync },
  location: { read: Location.getForegroundPermissionsAsync, ask: Location.requestForegroundPermissionsAsync },
  contacts: { read: Contacts.getPermissionsAsync, ask: Contacts.requestPermissionsAsync },
  notifications: { read: Notifications.getPermissionsAsync, ask: Notifications.requestPermissionsAsync },
};

function statusOf({ status, granted, accessPrivileges }: Answer): PermissionStatus {
  if (granted) return accessPrivileges === 'limited' ? 'limited' : 'granted';
  return status === 'denied' ? 'denied' : 'notAsked';
}

export const realPermissions: DevicePermissions = {
  async status(name) {
    const answer = await SYSTEM[name].read();
    // Android calls notifications denied before anyone has been asked.
    return name === 'notifications' && !answer.granted && answer.canAskAgain ? 'notAsked' : statusOf(answer);
  },
  request: async (name) => statusOf(await SYSTEM[name].ask()),
};
