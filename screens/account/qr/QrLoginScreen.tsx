import { Redirect } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState } from 'react';
import { CompactBar } from '@/components/design-system/CompactBar';
import { EmptyState } from '@/components/design-system/EmptyState';
import { Screen } from '@/components/design-system/Screen';
import { useQrPermissions } from '@/hooks/account/useQrPermissions';
import { useSignInState } from '@/hooks/account/useSignInState';
import { useGoBack } from '@/hooks/useGoBack';
import { useOpenSettings } from '@/hooks/useOpenSettings';
import { useTranslate } from '@/hooks/useTranslate';
import { Scanner } from './Scanner';

function ScannerIfAllowed({ onAnswered }: { onAnswered(): void }) {
  const t = useTranslate();
  const openSettings = useOpenSettings();
  const { camera, owesConsent } = useQrPermissions();
  const [hasFailed, setHasFailed] = useState(false);

  if (!camera.status) return null;
  if (hasFailed || camera.status === 'unavailable') {
    return (
      <EmptyState
        icon={CameraOff}
        title={t('qrLogin.camera.missing')}
        message={t('qrLogin.camera.missingDetail')}
        action={hasFailed ? { label: t('common.retry'), onPress: () => setHasFailed(false) } : undefined}
      />
    );
  }
  if (!camera.isAllowed) {
    const action = camera.isDenied
      ? { label: t('common.permission.openSettings'), onPress: openSettings }
      : { label: t('qrLogin.camera.allow'), onPress: camera.request };
    return (
      <EmptyState icon={Camera} title={t('qrLogin.camera.needed')} message={t('qrLogin.camera.why')} action={action} />
    );
  }
  return <Scanner isPaused={owesConsent} onAnswered={onAnswered} onCameraFailure={() => setHasFailed(true)} />;
}

/** Takes no code from its address: only the camera leads to an approval, never a link that someone was sent. */
export function QrLoginScreen() {
  const t = useTranslate();
  const goBack = useGoBack('/');
  if (!useSignInState().user) return <Redirect href="/" />;
  return (
    <Screen>
      <CompactBar title={t('qrLogin.title')} onClose={goBack} />
      <ScannerIfAllowed onAnswered={goBack} />
    </Screen>
  );
}
