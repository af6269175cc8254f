import { useQuery } from '@tanstack/react-query';
import { CameraView, type BarcodeSettings } from 'expo-camera';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { ErrorState } from '@/components/design-system/ErrorState';
import { Spinner } from '@/components/design-system/Spinner';
import { useTranslate } from '@/hooks/useTranslate';
import { Failure } from '@/lib/api/failures';
import { prepareQrDecoder } from '@/lib/device/qrDecoder';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

type ViewfinderProps = {
  isBusy: boolean;
  /** Leave it out to pause scanning. */
  onScan?(text: string): void;
  onCameraFailure(): void;
};

export function Viewfinder({ isBusy, onScan, onCameraFailure }: ViewfinderProps) {
  const t = useTranslate();
  const decoder = useQuery({ queryKey: ['qrDecoder'], queryFn: prepareQrDecoder, staleTime: 'static' });

  // The decoder is a download, and its loader gives no reason of ours.
  if (decoder.isError) return <ErrorState error={new Failure('unreachable')} onRetry={decoder.refetch} />;
  return (
    <View className="flex-1 items-center justify-center gap-6 overflow-hidden bg-scrim p-6 pb-32">
      {decoder.isSuccess && (
        <CameraView
          facing="back"
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={onScan && (({ data }) => onScan(data))}
          onMountError={onCameraFailure}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View className="h-60 w-60 items-center justify-center rounded-card border-4 border-on-filled opacity-80">
        {(isBusy || decoder.isPending) && <Spinner tone="on-filled" />}
      </View>
      <View className="max-w-xs rounded-control bg-scrim px-4 py-2">
        <AppText tone="on-filled" className="text-center">
          {t('qrLogin.aim')}
        </AppText>
      </View>
    </View>
  );
}
