import { DownloadRow, type DownloadRowProps } from './DownloadRow';
import { Thumbnail } from './Thumbnail';

/** A stored file with Save and Share, then any further `actions`. A photo leads with its thumbnail. */
export function AttachmentRow(props: Omit<DownloadRowProps, 'leading'>) {
  const { attachment } = props;
  const leading = attachment.kind === 'image' ? <Thumbnail attachment={attachment} size={44} /> : undefined;
  return <DownloadRow {...props} leading={leading} />;
}
