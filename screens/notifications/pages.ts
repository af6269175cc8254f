export { NotificationsScreen as NotificationsPage } from './NotificationsScreen';
