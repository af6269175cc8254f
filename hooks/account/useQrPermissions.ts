import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { askToConfirm } from '@/stores/overlays';
import { usePreferences } from '@/stores/preferences';
import { usePermission } from '../usePermission';
import { useTranslate } from '../useTranslate';

/** Asks, one after the other, for whatever QR login uses and the user has not yet decided. Only the camera is needed. */
export function useQrPermissions() {
  const t = useTranslate();
  const { device } = useServices();
  const camera = usePermission('camera');
  const location = usePermission('location');
  const owesConsent = usePreferences(({ sendsDeviceId }) => sendsDeviceId === null) && device.identify !== undefined;

  const ask = useEffectEvent(async () => {
    if (!(await camera.request())) return;
    if (owesConsent) {
      const sendsDeviceId = await askToConfirm({
        title: t('qrLogin.consent.question'),
        message: t('qrLogin.consent.effect'),
        confirmLabel: t('qrLogin.consent.allow'),
      });
      usePreferences.setState({ sendsDeviceId });
    }
    if ((await device.permissions.status('location')) === 'notAsked') await location.request();
  });

  // Runs again when a refused camera is allowed in the settings.
  const mayAsk = camera.status !== undefined && !camera.isDenied;
  useEffect(() => {
    if (mayAsk) void ask();
  }, [mayAsk]);

  return { camera, owesConsent };
}
