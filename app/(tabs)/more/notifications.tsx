export { NotificationsPage as default } from '@/screens/notifications/pages';
