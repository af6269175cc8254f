import type { Stack } from 'expo-router';
import type { NavigationState, PartialState } from 'expo-router/react-navigation';
import type { ComponentProps } from 'react';

type AnyState = NavigationState | PartialState<NavigationState> | undefined;

/** A screen's arrow and Android's button send the first, and iOS's swipe the second. */
const BACK_ACTIONS = ['GO_BACK', 'POP'];

/** By route key, the other tab from which a screen was opened. */
const origins = new Map<string, string>();
let departedTab: string | undefined;
let closingKey: string | undefined;

function activeTabIn(state: AnyState): string | undefined {
  const route = state?.routes[state.index ?? 0];
  return state?.type === 'tab' ? route?.name : route && activeTabIn(route.state);
}

/** Makes Back, on the screen that opens next, lead to the tab that is open now. */
export function noteDeparture(rootState: AnyState) {
  departedTab = activeTabIn(rootState);
  closingKey = undefined;
}

export function forgetOrigins() {
  departedTab = undefined;
  origins.clear();
}

/** For a tab's stack. It turns to the other tab only once the screen has gone, which a form with changes may refuse. */
export const returnToOrigin: ComponentProps<typeof Stack>['screenListeners'] = ({ route, navigation }) => {
  const tabs = navigation.getParent();
  if (tabs?.getState().type !== 'tab' || !navigation.isFocused()) return {};

  return {
    beforeRemove({ data }) {
      closingKey = BACK_ACTIONS.includes(data.action.type) ? route.key : undefined;
    },
    state() {
      if (departedTab && departedTab !== activeTabIn(tabs.getState())) origins.set(route.key, departedTab);
      departedTab = undefined;

      if (!closingKey || closingKey === route.key) return;
      const hasClosed = navigation.getState().routes.every(({ key }) => key !== closingKey);
      const origin = origins.get(closingKey);
      closingKey = undefined;
      if (hasClosed && origin) tabs.navigate(origin);
    },
  };
};
