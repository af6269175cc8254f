import { onDemand } from '../onDemand';

export const NotificationsPage = onDemand('NotificationsScreen');
