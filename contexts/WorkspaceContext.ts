import { createContext, use } from 'react';
import type { Workspace } from '@/services/workspace';
import type { User } from '@/types/account';

export const WorkspaceContext = createContext<Workspace | null>(null);
export const UserContext = createContext<User | null>(null);

function signedIn<Value>(value: Value | null): Value {
  if (!value) throw new Error('Only a screen behind sign-in has a user and a workspace');
  return value;
}

export const useWorkspace = () => signedIn(use(WorkspaceContext));
export const useUser = () => signedIn(use(UserContext));
