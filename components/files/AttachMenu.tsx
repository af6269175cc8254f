import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePickFiles } from '@/hooks/files/usePickFiles';
import { usePermission } from '@/hooks/usePermission';
import { useTranslate } from '@/hooks/useTranslate';
import type { FileSource, LocalFile } from '@/lib/device/files/DeviceFiles';
import { MenuFrame } from '../design-system/MenuFrame';
import { MenuRow } from '../design-system/MenuRow';
import { PermissionNote } from '../design-system/PermissionNote';
import { WebcamSheet } from './WebcamSheet';

const ICONS = { file: FileText, photo: ImageIcon, camera: Camera };
const ALL_SOURCES: FileSource[] = ['file', 'photo', 'camera'];

type AttachMenuProps = {
  title?: string;
  sources?: FileSource[];
  multiple?: boolean;
  /** Called after the menu has closed, with at least one file and none that is too large. */
  onPick(files: LocalFile[]): void;
  onClose(): void;
  /** Further `MenuRow`s. */
  children?: ReactNode;
};

/** File, Photo and Camera. It is open for as long as it is rendered. */
export function AttachMenu({
  title,
  sources = ALL_SOURCES,
  multiple = true,
  onPick,
  onClose,
  children,
}: AttachMenuProps) {
  const t = useTranslate();
  const pick = usePickFiles();
  const [isFilming, setIsFilming] = useState(false);
  const denied = { file: false, photo: usePermission('photos').isDenied, camera: usePermission('camera').isDenied };

  async function choose(source: FileSource) {
    if (source === 'camera' && WebcamSheet) return setIsFilming(true);
    onClose();
    const files = await pick(source, { multiple });
    if (files.length > 0) onPick(files);
  }

  function deliverSnapshot(photo: LocalFile) {
    onClose();
    onPick([photo]);
  }

  if (WebcamSheet && isFilming && !denied.camera) return <WebcamSheet onTaken={deliverSnapshot} onClose={onClose} />;
  return (
    <MenuFrame title={title ?? t('files.attach')} onClose={onClose}>
      {sources.map((source) => (
        <View key={source}>
          <MenuRow
            icon={ICONS[source]}
            label={t(`files.sources.${source}`)}
            disabled={denied[source]}

            onPress={() => void choose(source)}
          />
          {source !== 'file' && denied[source] && (
            <View className="px-4 pb-2">
              <PermissionNote message={t(`files.denied.${source}`)} />
            </View>
          )}
        </View>
      ))}
      {children}
    </MenuFrame>
  );
}
