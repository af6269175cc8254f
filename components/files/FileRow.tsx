import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatSize } from '@/domain/files/sizes';
import { useTranslate } from '@/hooks/useTranslate';
import type { FileDetails, Transfer } from '@/types/files';
import { AppText } from '../design-system/AppText';
import { Button } from '../design-system/Button';
import { IconButton } from '../design-system/IconButton';
import { FileIcon } from './FileIcon';

export type FileRowProps = {
  file: FileDetails;
  /** Follows the size, such as who sent the file and when. */
  detail?: string;
  /** Takes the place of the file's icon. */
  leading?: ReactNode;
  /** Shown while no transfer is. */
  actions?: ReactNode;
  transfer?: Transfer;
  onCancel?(): void;
  onRetry?(): void;
};

/** A file's name and size, and its transfer in either direction. It has no background: put it on a card. */
export function FileRow({ file, detail, leading, actions, transfer, onCancel, onRetry }: FileRowProps) {
  const t = useTranslate();
  const { name } = file;
  const failure = transfer?.failure;
  const percent = transfer && !failure ? Math.floor((transfer.progress ?? 0) * 100) : undefined;

  return (
    <View className="py-2.5 pl-4 pr-1">
      <View className="min-h-11 flex-row items-center">
        {leading ?? <FileIcon name={name} hasFailed={!!failure} />}
        <View className="ml-3 flex-1">
          <AppText variant="label" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="detail" tone="secondary" numberOfLines={2}>
            {[formatSize(file.sizeBytes), percent === undefined ? detail : `${percent}%`].filter(Boolean).join(' · ')}
          </AppText>
          {percent !== undefined && (
            <View
              accessible
              role="progressbar"
              aria-label={name}
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={percent}
              className="mt-1 h-1 overflow-hidden rounded-full bg-inset"
            >
              <View className="h-1 bg-link" style={{ width: `${percent}%` }} />
            </View>
          )}
        </View>
        {!transfer && actions}
        {transfer && onCancel && (
          <IconButton icon={X} tone="secondary" label={t('files.cancel', { name })} onPress={() => onCancel()} />
        )}
      </View>
      {failure && (
        <View className="flex-row items-center gap-1 pr-1 pt-1">
          <AppText role="alert" variant="detail" tone="bad" className="flex-1">
            {t(`errors.${failure}`)}
          </AppText>
          {onRetry && <Button kind="link" label={t('common.retry')} onPress={() => onRetry()} />}
        </View>
      )}
    </View>
  );
}
