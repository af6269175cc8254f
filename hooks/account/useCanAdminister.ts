import { Platform } from 'react-native';
import { useUser } from '@/contexts/WorkspaceContext';

/** Administration is for admins, and only on the web site. */
export const useCanAdminister = () => useUser().role === 'admin' && Platform.OS === 'web';
