import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { useAttachmentImage } from '@/hooks/files/useAttachmentImage';
import { useTranslate } from '@/hooks/useTranslate';
import type { Attachment } from '@/types/files';
import { Glyph } from '../design-system/Glyph';
import { Touchable } from '../design-system/Touchable';
import { ImageViewer } from './ImageViewer';
import { Picture } from './Picture';

const SIDE = { min: 96, max: 240 };

/** Known before the picture arrives, so that a thread does not jump. */
function naturalSize({ width, height }: Attachment): ViewStyle {
  const ratio = (width ?? 1) / (height ?? 1);
  const side = (share: number) => Math.max(SIDE.min, SIDE.max * Math.min(1, share));
  return { width: side(ratio), height: side(1 / ratio), maxWidth: '100%' };
}

type ThumbnailProps = {
  attachment: Attachment;
  /** Crops to a square of this side. */
  size?: number;
  onLongPress?(): void;
};

/** A photo in small, which opens the viewer. */
export function Thumbnail({ attachment, size, onLongPress }: ThumbnailProps) {
  const t = useTranslate();
  const { data: uri, isError } = useAttachmentImage(attachment.id);
  const [viewed, setViewed] = useState<Attachment | null>(null);

  return (
    <>
      <Touchable
        label={t('files.view', { name: attachment.name })}
        onPress={() => setViewed(attachment)}
        onLongPress={onLongPress}
        className="items-center justify-center overflow-hidden rounded-control bg-inset"
        style={size ? { width: size, height: size } : naturalSize(attachment)}
      >
        {uri ? <Picture uri={uri} /> : <Glyph icon={isError ? ImageOff : ImageIcon} />}
      </Touchable>
      {viewed && <ImageViewer attachment={viewed} onClose={() => setViewed(null)} />}
    </>
  );
}
