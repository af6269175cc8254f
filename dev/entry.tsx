import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { realDevice } from '@/lib/device/realDevice';
import { Root } from '@/Root';
import { localPush } from './standIns/localPush';

const device = { ...realDevice, ...localPush(realDevice) };

registerRootComponent(() => <Root device={device} />);
