import { lazy, type ComponentType } from 'react';

// One download for all of them, on the first visit to the tab.
const onDemand = (name: keyof typeof import('./calendarScreens')) =>
  lazy<ComponentType>(async () => ({ default: (await import('./calendarScreens'))[name] }));

export const Board = onDemand('Board');
export const CalendarScreen = onDemand('CalendarScreen');
export const CalendarSettingsScreen = onDemand('CalendarSettingsScreen');
export const CalendarsScreen = onDemand('CalendarsScreen');
export const DuplicateEventScreen = onDemand('DuplicateEventScreen');
export const EditEventScreen = onDemand('EditEventScreen');
export const EventScreen = onDemand('EventScreen');
export const InvitationsScreen = onDemand('InvitationsScreen');
export const NewEventScreen = onDemand('NewEventScreen');
export const MessageEventScreen = onDemand('MessageEventScreen');
export const ScheduleScreen = onDemand('ScheduleScreen');
