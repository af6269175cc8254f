import moment from 'moment';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText } from '@/components/design-system/AppText';
import { Button } from '@/components/design-system/Button';
import { Spinner } from '@/components/design-system/Spinner';
import { Tag } from '@/components/design-system/Tag';
import { SECOND } from '@/constants/time';
import { useServices } from '@/contexts/ServicesContext';
import { useTranslate } from '@/hooks/useTranslate';
import { offerQrCode, type QrOffer } from '@/services/account/qrOffer';

const SIDE = 200;

function OneCode() {
  const t = useTranslate();
  const { account, device } = useServices();
  const [offer, setOffer] = useState<QrOffer>();
  useEffect(() => offerQrCode(account, device.clock, setOffer), [account, device]);
  const live = offer && 'code' in offer ? offer : undefined;

  return (
    <>
      <View
        className="items-center justify-center overflow-hidden rounded-control bg-inset"
        style={{ width: SIDE, height: SIDE }}
      >
        {!offer && <Spinner />}
        {live && (
          <View role="img" aria-label={t('qrLogin.offer.code')}>
            <QRCode value={live.code} size={SIDE} quietZone={24} />
          </View>
        )}
        {offer && 'failure' in offer && (
          <AppText role="status" variant="label" tone="secondary" className="p-4 text-center">
            {t(offer.failure === 'qr_expired' ? 'qrLogin.offer.expired' : `errors.${offer.failure}`)}
          </AppText>
        )}
      </View>
      <AppText tone="secondary" className="text-center">
        {t('qrLogin.offer.how')}
      </AppText>
      <View className="min-h-5">
        {live && (
          <Tag label={t('qrLogin.offer.expiresIn', { time: moment.utc(live.secondsLeft * SECOND).format('m:ss') })} />
        )}
      </View>
    </>
  );
}

export function QrOfferPanel() {
  const t = useTranslate();
  const [refreshes, setRefreshes] = useState(0);
  return (
    <View className="items-center gap-3">
      <AppText role="heading" aria-level={2} variant="heading">
        {t('qrLogin.offer.title')}
      </AppText>
      <OneCode key={refreshes} />
      <Button kind="link" label={t('qrLogin.offer.refresh')} onPress={() => setRefreshes(refreshes + 1)} />
    </View>
  );
}
