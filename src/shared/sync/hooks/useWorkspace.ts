import { createContext } from 'react';
import { useRequiredContext } from '../../lib/useRequiredContext';
import type { Workspace } from '../Workspace';

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  return useRequiredContext(WorkspaceContext, 'WorkspaceContext');
}
