import { useQuery } from '@tanstack/react-query';
import { useWorkspace } from '@/contexts/WorkspaceContext';

export const useContactBook = ({ enabled = true } = {}) => useQuery({ ...useWorkspace().contacts.query, enabled });
