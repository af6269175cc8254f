import type { CalendarAccess } from '@/types/calendar';

export const mayReadEvents = (access: CalendarAccess | undefined) => access !== undefined && access !== 'busy';
export const mayEditEvents = (access: CalendarAccess | undefined) => access === 'edit' || access === 'manage';
