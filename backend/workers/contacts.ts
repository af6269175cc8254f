import { fileTasks } from '@/backend/services/contacts/fileTasks';
import { serveTasks } from '@/backend/services/heavyWork';

void serveTasks(fileTasks);
