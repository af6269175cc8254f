import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAttachmentImage } from '@/hooks/files/useAttachmentImage';
import { useTranslate } from '@/hooks/useTranslate';
import type { Attachment } from '@/types/files';
import { Banner } from '../design-system/Banner';
import { Button } from '../design-system/Button';
import { IconButton } from '../design-system/IconButton';
import { Overlay } from '../design-system/Overlay';
import { Spinner } from '../design-system/Spinner';
import { DownloadRow } from './DownloadRow';
import { Picture } from './Picture';
import { Zoomable } from './Zoomable';

type ImageViewerProps = { attachment: Attachment; onClose(): void };

/** A photo over the whole screen. Its thumbnail stands in until the full picture is here. */
export function ImageViewer({ attachment, onClose }: ImageViewerProps) {
  const t = useTranslate();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const thumbnail = useAttachmentImage(attachment.id);
  const full = useAttachmentImage(attachment.id, 'full');
  const uri = full.data ?? thumbnail.data;

  return (
    <Overlay label={attachment.name} onClose={onClose}>
      <View className="bg-card" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
        <DownloadRow
          attachment={attachment}
          leading={<IconButton icon={X} tone="main" label={t('common.close')} onPress={() => onClose()} />}
        />
        {full.isError && (
          <View className="px-3 pb-3">
            <Banner
              icon={CloudAlert}
              tone="bad"
              message={t.failure(full.error)}
              action={<Button kind="link" label={t('common.retry')} onPress={() => void full.refetch()} />}
            />
          </View>
        )}
      </View>
      <View className="flex-1 overflow-hidden bg-scrim" style={{ paddingBottom: bottom }}>
        <Zoomable>{!!uri && <Picture uri={uri} fit="contain" />}</Zoomable>
        {full.isLoading && (
          <View className="absolute top-4 self-center rounded-full bg-scrim p-2">
            <Spinner tone="on-filled" />
          </View>
        )}
      </View>
    </Overlay>
  );
}
