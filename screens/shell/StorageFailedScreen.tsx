import { reloadAppAsync } from 'expo';
import { ErrorState } from '@/components/design-system/ErrorState';
import { Screen } from '@/components/design-system/Screen';
import { useKeptAddress } from '@/hooks/useKeptAddress';
import { Failure } from '@/lib/api/failures';

export function StorageFailedScreen() {
  useKeptAddress();
  return (
    <Screen>
      <ErrorState error={new Failure('storage_unreadable')} onRetry={reloadAppAsync} />
    </Screen>
  );
}
