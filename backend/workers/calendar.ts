import { fileTasks } from '@/backend/services/calendar/fileTasks';
import { serveTasks } from '@/backend/services/heavyWork';

void serveTasks(fileTasks);
