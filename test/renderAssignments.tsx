import { act, renderHookAsync } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { DependenciesProvider } from '../src/adapters/DependenciesProvider';
import { useCurrentAssignments } from '../src/hooks/useCurrentAssignments';
import { useLiveUpdates } from '../src/hooks/useLiveUpdates';
import {
  AppServicesProvider,
  UserServicesProvider,
} from '../src/services/ServicesProvider';
import type {
  CurrentAssignment,
  RouteUnit,
} from '../src/sync/assignmentOverlay';
import { advanceTime } from './renderApp';
import type { TestPorter } from './testPorter';

/** Long enough for a request, its rendering and the write of the query cache. */
const SETTLE_DELAY_MS = 1_000;

export interface RenderedAssignments {
  /** Returns the first current assignment. */
  getAssignment(): CurrentAssignment | undefined;
  getUnit(unitNumber: string): RouteUnit;
  /** Does not wait for a response that a fault delays. */
  refetch(): Promise<void>;
  unmount(): Promise<void>;
}

/** Renders `useHook` with the porter's services and no screen. */
export function renderPorterHook<Result>(
  { dependencies, services, getUserServices }: TestPorter,
  useHook: () => Result,
): Promise<{ result: { current: Result }; unmountAsync: () => Promise<void> }> {
  const userServices = getUserServices();
  function Providers({ children }: { children: ReactNode }): ReactElement {
    return (
      <DependenciesProvider dependencies={dependencies}>
        <AppServicesProvider services={services}>
          <UserServicesProvider services={userServices}>
            {children}
          </UserServicesProvider>
        </AppServicesProvider>
      </DependenciesProvider>
    );
  }
  return renderHookAsync(useHook, { wrapper: Providers });
}

function useLiveAssignments(): ReturnType<typeof useCurrentAssignments> {
  useLiveUpdates();
  return useCurrentAssignments();
}

export async function renderAssignments(
  porter: TestPorter,
): Promise<RenderedAssignments> {
  const { result, unmountAsync } = await renderPorterHook(
    porter,
    useLiveAssignments,
  );
  await advanceTime(SETTLE_DELAY_MS);
  const getAssignment = () => result.current.data?.[0];

  return {
    getAssignment,
    getUnit(unitNumber) {
      const unit = getAssignment()
        ?.buildings.flatMap(building => building.units)
        .find(({ number }) => number === unitNumber);
      if (!unit) {
        throw new Error(`the assignment has no unit "${unitNumber}"`);
      }
      return unit;
    },
    async refetch() {
      await advanceTime(0);
      await act(async () => {
        void result.current.refetch();
      });
      await advanceTime(SETTLE_DELAY_MS);
    },
    unmount: unmountAsync,
  };
}
