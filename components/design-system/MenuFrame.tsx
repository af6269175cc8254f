import type { ReactNode } from 'react';
import { shortened } from '@/domain/names';
import { useIsWide } from '@/hooks/useIsWide';
import { Popover } from './Popover';
import { Sheet } from './Sheet';

// About what two lines of a small phone hold.
const LONGEST_TITLE = 40;

type MenuFrameProps = { title: string; onClose(): void; children: ReactNode };

/** Holds `MenuRow`s: in a sheet or, on a desktop, beside whatever opened it. */
export function MenuFrame({ title, ...props }: MenuFrameProps) {
  const Frame = useIsWide() ? Popover : Sheet;
  return <Frame title={shortened(title, LONGEST_TITLE)} {...props} />;
}
