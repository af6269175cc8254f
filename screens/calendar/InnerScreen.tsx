import type { ReactNode } from 'react';
import { CompactBar } from '@/components/design-system/CompactBar';
import { ErrorState } from '@/components/design-system/ErrorState';
import { Screen } from '@/components/design-system/Screen';
import { SkeletonRows } from '@/components/design-system/SkeletonRows';
import { PaneOfflineBanner } from '@/components/OfflineBanner';
import { useGoBack } from '@/hooks/useGoBack';

type InnerScreenProps = { title: string; actions?: ReactNode; children: ReactNode };

export function InnerScreen({ title, actions, children }: InnerScreenProps) {
  const goBack = useGoBack('/calendar');
  return (
    <Screen>
      <CompactBar title={title} onBack={goBack} actions={actions} />
      <PaneOfflineBanner />
      {children}
    </Screen>
  );
}

type WaitingScreenProps = { title: string; query: { error: unknown; refetch(): unknown } };

/** Stands in for a screen until what it needs has loaded. */
export function WaitingScreen({ title, query: { error, refetch } }: WaitingScreenProps) {
  return (
    <InnerScreen title={title}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows className="p-4" />}
    </InnerScreen>
  );
}
