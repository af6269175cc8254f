import { skipToken, useQuery } from '@tanstack/react-query';
import { MINUTE } from '@/constants/time';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { Rendition } from '@/types/files';

/** A query for a picture's `uri` on this device. One that failed is tried again on reconnecting, like every query. */
export function useAttachmentImage(id: string | null | undefined, rendition: Rendition = 'thumbnail') {
  const { files } = useWorkspace();
  return useQuery({
    queryKey: ['image', rendition, id],
    queryFn: id
      ? ({ signal }) => (rendition === 'full' ? files.obtain(id, 'full', { signal }) : files.thumbnail(id))
      : skipToken,
    staleTime: Infinity,
    gcTime: 5 * MINUTE,
  });
}
