import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { realDevice } from '@/lib/device/realDevice';
import { Root } from '@/Root';

registerRootComponent(() => <Root device={realDevice} />);
