import AsyncStorage from '@react-native-async-storage/async-storage';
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

const lastAnswerKey = (name: PermissionName) => `permissions/${name}`;

export const realPermissions: DevicePermissions = {
  async status(name) {
    const answer = await SYSTEM[name].read();
    if (answer.granted || !answer.canAskAgain) return statusOf(answer);

    // Android also says "denied" once an "Only this time" has run out, and of notifications before anyone was asked.
    const lastAnswer = await AsyncStorage.getItem(lastAnswerKey(name));
    const isUndecided = lastAnswer === 'granted' || (lastAnswer === null && name === 'notifications');
    return isUndecided ? 'notAsked' : statusOf(answer);
  },

  async request(name) {
    const status = statusOf(await SYSTEM[name].ask());
    await AsyncStorage.setItem(lastAnswerKey(name), status);
    return status;
  },
};
