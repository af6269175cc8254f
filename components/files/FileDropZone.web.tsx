import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ClipboardEvent, type DragEvent } from 'react';
import { View } from 'react-native';
import { refuseOversized } from '@/hooks/files/usePickFiles';
import { useTranslate } from '@/hooks/useTranslate';
import { toLocalFile } from '@/lib/device/files/browserFiles';
import { showToast } from '@/stores/overlays';
import { AppText } from '../design-system/AppText';
import { IconDisc } from '../design-system/IconDisc';
import type { FileDropZoneProps } from './FileDropZone';

const carriesFiles = ({ types }: DataTransfer) => types.includes('Files');

// Spreadsheets and word processors put a picture of the copied text beside the text itself.
const isRichText = ({ types }: DataTransfer) => types.includes('text/plain') && types.includes('text/html');

export function FileDropZone({ onFiles, children }: FileDropZoneProps) {
  const t = useTranslate();
  const [isHovered, setIsHovered] = useState(false);

  function take({ items }: DataTransfer) {
    const plain = Array.from(items).filter((item) => !item.webkitGetAsEntry()?.isDirectory);
    if (plain.length < items.length) showToast({ tone: 'bad', message: t('files.noFolders') });
    const files = refuseOversized(t, plain.flatMap((item) => item.getAsFile() ?? []).map(toLocalFile));
    if (files.length > 0) onFiles?.(files);
  }

  function hover(event: DragEvent) {
    if (!carriesFiles(event.dataTransfer)) return;
    event.preventDefault();
    setIsHovered(onFiles !== undefined);
  }

  function drop(event: DragEvent) {
    if (!carriesFiles(event.dataTransfer)) return;
    event.preventDefault();
    setIsHovered(false);
    take(event.dataTransfer);
  }

  function paste(event: ClipboardEvent) {
    if (!carriesFiles(event.clipboardData) || isRichText(event.clipboardData)) return;
    event.preventDefault();
    take(event.clipboardData);
  }

  return (
    <div
      onDragOver={hover}
      onDragLeave={() => setIsHovered(false)}
      onDrop={drop}
      onPaste={paste}
      className="relative flex min-h-0 flex-1 flex-col"
    >
      {children}
      {isHovered && (
        <View className="pointer-events-none absolute inset-3 items-center justify-center gap-3 rounded-card border-2 border-dashed border-link bg-wash opacity-95">
          <IconDisc icon={FileUp} size={72} />
          <AppText variant="heading">{t('files.dropHere')}</AppText>
        </View>
      )}
    </div>
  );
}
