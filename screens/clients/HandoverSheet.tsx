import { useMutation, useQuery } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Lock from 'lucide-react-native/icons/lock';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionPair } from '@/components/design-system/ActionPair';
import { AppText } from '@/components/design-system/AppText';
import { Banner } from '@/components/design-system/Banner';
import { ErrorState } from '@/components/design-system/ErrorState';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Row } from '@/components/design-system/Row';
import { Sheet } from '@/components/design-system/Sheet';
import { SkeletonRows } from '@/components/design-system/SkeletonRows';
import { PersonAvatar } from '@/components/PersonAvatar';
import { PersonSheet } from '@/components/pickers/PersonSheet';
import { useServices } from '@/contexts/ServicesContext';
import { useTranslate } from '@/hooks/useTranslate';
import { showToast } from '@/stores/overlays';
import type { Member } from '@/types/company';

const COUNTED = ['clients', 'contacts', 'groups', 'events'] as const;

type HandoverSheetProps = { leaver: Member; members: Member[]; onClose(): void };

export function HandoverSheet({ leaver, members, onClose }: HandoverSheetProps) {
  const t = useTranslate();
  const { api, trpc } = useServices();
  const preview = useQuery(trpc.clients.previewHandover.queryOptions({ userId: leaver.id }, { gcTime: 0 }));
  const candidates = members.filter(({ id, active }) => active && id !== leaver.id);
  const [successor, setSuccessor] = useState<Member>();
  const [isChoosing, setIsChoosing] = useState(false);
  const handover = useMutation({
    mutationFn: ({ id }: Member) => api.company.deactivate.mutate({ userId: leaver.id, successorId: id }),
    onSuccess(_, { displayName: name }) {
      showToast({ tone: 'good', message: t('clients.handover.done', { name }) });
      onClose();
    },
  });

  if (isChoosing) {
    return (
      <PersonSheet
        title={t('clients.handover.successor')}
        people={candidates}
        value={successor?.id}
        onChange={(chosenId) => setSuccessor(candidates.find(({ id }) => id === chosenId))}
        onClose={() => setIsChoosing(false)}
      />
    );
  }

  const action = {
    label: t('clients.handover.action'),
    disabled: !successor || !preview.data,
    busy: handover.isPending,
    onPress: () => successor && handover.mutate(successor),
  };
  const awaited = preview.error ? (
    <ErrorState error={preview.error} onRetry={preview.refetch} />
  ) : (
    <SkeletonRows count={2} />
  );

  return (
    <Sheet
      title={t('clients.handover.title', { name: leaver.displayName })}
      onClose={onClose}
      footer={<ActionPair cancelLabel={t('clients.handover.later')} onCancel={onClose} action={action} />}
    >
      <Row
        label={t('clients.handover.successor')}
        detail={successor?.displayName ?? t('common.choose')}
        leading={successor ? <PersonAvatar person={successor} /> : <IconDisc icon={UserCheck} />}
        onPress={() => setIsChoosing(true)}
      />
      <View className="gap-3 px-4 pt-3">
        <AppText variant="section" tone="secondary">
          {t('clients.handover.gets')}
        </AppText>
        {preview.data
          ? COUNTED.map((part) => (
              <View key={part} accessible testID="count" className="flex-row gap-3">
                <AppText className="flex-1">{t(`clients.handover.${part}`)}</AppText>
                <AppText variant="label">{preview.data[part]}</AppText>
              </View>
            ))
          : awaited}
        <Banner icon={Lock} message={t('clients.handover.stays')} />
        {handover.error && <Banner tone="bad" icon={CloudAlert} message={t.failure(handover.error)} />}
      </View>
    </Sheet>
  );
}
