import { createContext, use, type ReactElement, type ReactNode } from 'react';
import type { AppDependencies } from './appDependencies';

const DependenciesContext = createContext<AppDependencies | null>(null);

interface DependenciesProviderProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

export function DependenciesProvider({
  dependencies,
  children,
}: DependenciesProviderProps): ReactElement {
  return (
    <DependenciesContext value={dependencies}>{children}</DependenciesContext>
  );
}

export function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (dependencies === null) {
    throw new Error('useDependencies requires a DependenciesProvider ancestor');
  }
  return dependencies;
}
