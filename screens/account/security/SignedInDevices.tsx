import { useMutation, useQuery } from '@tanstack/react-query';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Button } from '@/components/design-system/Button';
import { ErrorState } from '@/components/design-system/ErrorState';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Row } from '@/components/design-system/Row';
import { RowGroup } from '@/components/design-system/RowGroup';
import { SkeletonRows } from '@/components/design-system/SkeletonRows';
import { Tag } from '@/components/design-system/Tag';
import { useServices } from '@/contexts/ServicesContext';
import { showFailure } from '@/hooks/showFailure';
import { useNow } from '@/hooks/useNow';
import { useTranslate } from '@/hooks/useTranslate';
import { shortStamp } from '@/lib/dates';
import { askToConfirm } from '@/stores/overlays';
import { describeDevice } from '../deviceName';

const isPhoneSystem = (system: string | null) => system === 'iOS' || system === 'Android';

export function SignedInDevices() {
  const t = useTranslate();
  const now = useNow();
  const { trpc } = useServices();
  const devices = useQuery(trpc.account.devices.queryOptions(undefined, { staleTime: 0 }));
  const signOut = useMutation(
    trpc.account.signOutDevice.mutationOptions({
      onError: showFailure,
      onSettled: () => devices.refetch(),
    }),
  );

  async function askToSignOut(id: string, device: string) {
    const confirmed = await askToConfirm({
      title: t('security.devices.question', { device }),
      message: t('security.devices.effect'),
      confirmLabel: t('account.signOut.action'),
      destructive: true,
    });
    if (confirmed) signOut.mutate({ id });
  }

  if (devices.isPending) return <SkeletonRows count={2} />;
  if (devices.isLoadingError) return <ErrorState error={devices.error} onRetry={devices.refetch} />;
  return (
    <RowGroup label={t('security.devices.title')}>
      {devices.data.map(({ id, method, lastUsedAt, current, ...name }) => {
        const label = describeDevice(t, name);
        const lastUse = !current && t('security.devices.lastUsed', { when: shortStamp(t, lastUsedAt, now) });
        const signOutButton = (
          <Button
            kind="link"
            label={t('account.signOut.action')}
            busy={signOut.isPending && signOut.variables.id === id}
            onPress={() => askToSignOut(id, label)}
          />
        );
        return (
          <Row
            key={id}
            label={label}
            detail={[t(`security.devices.methods.${method}`), lastUse].filter(Boolean).join('\n')}
            leading={<IconDisc icon={isPhoneSystem(name.system) ? Smartphone : Monitor} />}
            aside={current ? <Tag tone="good" label={t('security.devices.current')} /> : signOutButton}
          />
        );
      })}
    </RowGroup>
  );
}
