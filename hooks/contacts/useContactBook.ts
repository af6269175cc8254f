import { useQuery } from '@tanstack/react-query';
import { useWorkspace } from '@/contexts/WorkspaceContext';

export const useContactBook = () => useQuery(useWorkspace().contacts.query);
