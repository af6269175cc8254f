import type { PictureProps } from './Picture';

const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%' } as const;

export function Picture({ uri, fit = 'cover' }: PictureProps) {
  return <img src={uri} alt="" draggable={false} decoding="async" style={{ ...FILL, objectFit: fit }} />;
}
