import type { ComponentType } from 'react';
import { create } from 'zustand';

type LaterScreens = typeof import('./laterScreens');

const useDownload = create<{ screens?: LaterScreens; error?: unknown }>(() => ({}));
let download: Promise<void> | undefined;

function startDownload() {
  download ??= import('./laterScreens').then(
    (screens) => useDownload.setState({ screens }),
    (error: unknown) => useDownload.setState({ error }),
  );
}

/**
 * For the site: a screen that is left out of the first download. React's `lazy` would suspend at each screen's first
 * opening, even once it has arrived, and React holds back what has suspended for 300 ms.
 */
export function onDemand<Name extends keyof LaterScreens>(name: Name) {
  function LaterScreen(props: object) {
    startDownload();
    const { screens, error } = useDownload();
    if (error) throw error;
    const Screen = screens?.[name] as ComponentType | undefined;
    return Screen && <Screen {...props} />;
  }
  return LaterScreen as LaterScreens[Name];
}
