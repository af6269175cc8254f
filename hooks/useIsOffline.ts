import { useStore } from 'zustand';
import { useWorkspace } from '@/contexts/WorkspaceContext';

export const useIsOffline = () => useStore(useWorkspace().socket.store, ({ status }) => status === 'offline');
