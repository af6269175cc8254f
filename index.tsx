import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { keepSiteOffline } from '@/lib/device/offlineSite';
import { realDevice } from '@/lib/device/realDevice';
import { Root } from '@/Root';

void keepSiteOffline();
registerRootComponent(() => <Root device={realDevice} />);
