export * from './calendarScreens';
