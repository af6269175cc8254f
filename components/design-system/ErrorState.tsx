import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslate } from '@/hooks/useTranslate';
import { EmptyState } from './EmptyState';

type ErrorStateProps = { error: unknown; onRetry(): void };

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const t = useTranslate();
  return (
    <EmptyState
      icon={CloudAlert}
      title={t('common.loadFailed')}
      message={t.failure(error)}
      action={{ label: t('common.retry'), onPress: () => onRetry() }}
    />
  );
}
