import type { ComponentType } from 'react';
import type { LocalFile } from '@/lib/device/files/DeviceFiles';

export type WebcamSheetProps = { onTaken(photo: LocalFile): void; onClose(): void };

/** A phone has a camera app of its own. */
export const WebcamSheet = null as ComponentType<WebcamSheetProps> | null;
