import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { realDevice } from '@/lib/device/realDevice';
import { Root } from '@/Root';
import { standInAddressBook, type StandInBook } from './standIns/addressBook';
import { localPush } from './standIns/localPush';

// A browser test sets this before the page loads.
const { standInBook = {} } = globalThis as { standInBook?: StandInBook };

const withPush = { ...realDevice, ...localPush(realDevice) };
const device = realDevice.addressBook ? withPush : { ...withPush, ...standInAddressBook(withPush, standInBook) };

registerRootComponent(() => <Root device={device} />);
