import { createContext } from 'react';
import type { EventAddress } from '@/domain/calendar/paths';

export const NOTHING_OPEN: EventAddress = {};

/** The event whose details stand beside the calendar, so that each view can mark it. */
export const OpenEvent = createContext(NOTHING_OPEN);
