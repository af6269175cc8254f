import { useIsFocused } from 'expo-router';
import { CommonActions, useNavigation, useRoute } from 'expo-router/react-navigation';
import { useEffect } from 'react';

function strayParams(screen: string, params: object) {
  // A tab's list inherits the parameters of the screen that was opened above it.
  if (screen === 'index') return Object.keys(params);
  // `withAnchor` marks each navigator on the way, which needs the mark, and the screen, which does not.
  return 'screen' in params ? [] : ['initial'];
}

/** Keeps what the router adds to a screen's parameters out of the address. */
export function usePlainAddress() {
  const navigation = useNavigation();
  const { name, params = {} } = useRoute();
  const stray = useIsFocused() && strayParams(name, params).find((key) => Reflect.get(params, key) !== undefined);
  useEffect(() => {
    if (stray) navigation.dispatch(CommonActions.setParams({ [stray]: undefined }));
  }, [stray, navigation]);
}
