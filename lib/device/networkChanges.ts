import { addNetworkStateListener } from 'expo-network';
import type { Device } from './Device';

/**
 * Android also reports each change in signal strength. Passed on, those would restart a slow connection before it could
 * open, just when the signal is bad.
 */
export const onNetworkChange: Device['onNetworkChange'] = (listener) => {
  let lastState: string | undefined;
  const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    const state = [type, isConnected, isInternetReachable].join();
    if (state === lastState) return;
    lastState = state;
    listener(isConnected === true);
  });
  return () => subscription.remove();
};
