import Camera from 'lucide-react-native/icons/camera';
import moment from 'moment';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import { useTranslate } from '@/hooks/useTranslate';
import { toLocalFile } from '@/lib/device/files/browserFiles';
import { Banner } from '../design-system/Banner';
import { Button } from '../design-system/Button';
import { Sheet } from '../design-system/Sheet';
import type { WebcamSheetProps } from './WebcamSheet';

function Viewfinder({ onTaken, onClose }: WebcamSheetProps) {
  const t = useTranslate();
  const { clock } = useServices().device;
  const video = useRef<HTMLVideoElement>(null);
  const [state, setState] = useState<'starting' | 'live' | 'failed'>('starting');

  useEffect(() => {
    const opening = navigator.mediaDevices.getUserMedia({ video: { width: 1920 } }).catch(() => null);
    void opening.then((stream) => {
      if (!stream) setState('failed');
      else if (video.current) video.current.srcObject = stream;
    });
    return () => void opening.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
  }, []);

  async function take() {
    if (!video.current) return;
    const canvas = new OffscreenCanvas(video.current.videoWidth, video.current.videoHeight);
    canvas.getContext('2d')?.drawImage(video.current, 0, 0);
    const photo = await canvas.convertToBlob({ type: 'image/jpeg' });
    const name = `${moment(clock.now()).format('YYYY-MM-DD HH.mm.ss')}.jpg`;
    onTaken(toLocalFile(new File([photo], name, { type: photo.type })));
  }

  const shutter = (
    <Button icon={Camera} label={t('files.camera.take')} disabled={state !== 'live'} onPress={() => void take()} />
  );
  return (
    <Sheet title={t('files.sources.camera')} onClose={onClose} footer={shutter}>
      <View className="px-4">
        {state === 'failed' ? (
          <Banner icon={Camera} tone="bad" message={t('files.camera.failed')} />
        ) : (
          <video
            ref={video}
            autoPlay
            muted
            onPlaying={() => setState('live')}
            className="aspect-video w-full rounded-control bg-scrim"
          />
        )}
      </View>
    </Sheet>
  );
}

/** A phone's browser opens the camera app from its file input; a desktop's would only show the file dialog. */
export const WebcamSheet = window.isSecureContext && !matchMedia('(pointer: coarse)').matches ? Viewfinder : null;
