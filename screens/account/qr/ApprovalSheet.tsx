import { useMutation } from '@tanstack/react-query';
import Monitor from 'lucide-react-native/icons/monitor';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { Banner } from '@/components/design-system/Banner';
import { Button } from '@/components/design-system/Button';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Sheet } from '@/components/design-system/Sheet';
import { useServices } from '@/contexts/ServicesContext';
import { useTranslate } from '@/hooks/useTranslate';
import { haptic } from '@/lib/haptics';
import { qrApproval } from '@/services/account/qrApproval';
import { showToast } from '@/stores/overlays';
import { usePreferences } from '@/stores/preferences';
import type { QrRequest } from '@/types/qrLogin';
import { describeDevice } from '../deviceName';

type Verdict = 'approved' | 'rejected';

type ApprovalSheetProps = { request: QrRequest; onAnswered(): void; onFailure(error: Error): void; onClose(): void };

export function ApprovalSheet({ request, onAnswered, onFailure, onClose }: ApprovalSheetProps) {
  const t = useTranslate();
  const { account, device } = useServices();
  const { approve, reject } = qrApproval(account, device);
  const withDeviceId = usePreferences(({ sendsDeviceId }) => sendsDeviceId === true);

  const answer = useMutation({
    mutationFn: (verdict: Verdict) =>
      verdict === 'approved' ? approve(request.id, { withDeviceId }) : reject(request.id),
    onError: onFailure,
    onSuccess(_nothing, verdict) {
      haptic('success');
      showToast({ tone: 'good', message: t(`qrLogin.${verdict}`) });
    },
  });

  const answering = (verdict: Verdict) => ({
    busy: answer.isPending && answer.variables === verdict,
    disabled: answer.isPending && answer.variables !== verdict,
    onPress: () => answer.mutate(verdict, { onSuccess: () => onAnswered() }),
  });
  const footer = (
    <View className="flex-row gap-3">
      <Button kind="outlined" label={t('qrLogin.reject')} className="flex-1" {...answering('rejected')} />
      <Button label={t('qrLogin.approve')} className="flex-1" {...answering('approved')} />
    </View>
  );

  return (
    <Sheet title={t('qrLogin.question', { device: describeDevice(t, request) })} onClose={onClose} footer={footer}>
      <View className="gap-3 px-4">
        <View className="flex-row items-center gap-3">
          <IconDisc icon={Monitor} size={56} />
          <AppText tone="secondary" className="flex-1">
            {[t('qrLogin.age', { count: request.ageSeconds }), t('qrLogin.caution')].join(' ')}
          </AppText>
        </View>
        {!request.sameNetwork && <Banner icon={TriangleAlert} tone="external" message={t('qrLogin.otherNetwork')} />}
      </View>
    </Sheet>
  );
}
