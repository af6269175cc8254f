import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useDownload } from '@/hooks/files/useDownload';
import { useTranslate } from '@/hooks/useTranslate';
import type { Attachment } from '@/types/files';
import { IconButton } from '../design-system/IconButton';
import { FileRow, type FileRowProps } from './FileRow';

export type DownloadRowProps = Pick<FileRowProps, 'detail' | 'leading' | 'actions'> & { attachment: Attachment };

export function DownloadRow({ attachment, actions, ...row }: DownloadRowProps) {
  const t = useTranslate();
  const { name } = attachment;
  const { transfer, save, share, retry, cancel } = useDownload(attachment);
  return (
    <FileRow
      {...row}
      file={attachment}
      transfer={transfer}
      onCancel={cancel}
      onRetry={retry}
      actions={
        <>
          <IconButton icon={Download} label={t('files.save', { name })} onPress={save} />
          {share && <IconButton icon={Share} label={t('files.share', { name })} onPress={share} />}
          {actions}
        </>
      }
    />
  );
}
