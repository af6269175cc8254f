import { onDemand } from '../onDemand';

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
