import { act, fireEvent, screen } from '@testing-library/react-native';

import { INPUT_LOCK_MS } from '../src/screens/Capture/hooks/useCaptureSequence';
import type { Assignment, AssignmentUnit, Schemas } from '../src/types/api';
import { buildAssignmentWithOpenShift } from './factories';
import { advanceTime, renderApp, type TestApp } from './renderApp';
import type { TestEnvironment, TestPhoneOptions } from './testPhone';

const METERS_PER_DEGREE_LATITUDE = 111_195;

export interface RouteApp extends TestApp {
  assignment: Assignment;
}

interface RouteOptions extends TestPhoneOptions {
  assignment?: Assignment;
}

/** Presses a button, then waits for sheet transitions and the camera's input lock. */
export async function pressRouteButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(0);
  await advanceTime(INPUT_LOCK_MS);
  await advanceTime(INPUT_LOCK_MS);
}

export function takePhoto(unitNumber: string): Promise<void> {
  return pressRouteButton(`Take photo of unit ${unitNumber}`);
}

export async function renderHome({
  assignment = buildAssignmentWithOpenShift(),
  setUp,
  ...options
}: RouteOptions = {}): Promise<RouteApp> {
  const app = await renderApp({
    ...options,
    setUp(environment) {
      environment.server.addAssignment(environment.user.id, assignment);
      return setUp?.(environment);
    },
  });
  await advanceTime(100);
  await advanceTime(100);
  await advanceTime(1_000);
  return { ...app, assignment };
}

export async function renderRouteRun(
  options?: RouteOptions,
): Promise<RouteApp> {
  const app = await renderHome(options);
  await pressRouteButton('Resume');
  return app;
}

export async function renderCapture(options?: RouteOptions): Promise<RouteApp> {
  const app = await renderRouteRun(options);
  await pressRouteButton(/^Photo \d/);
  return app;
}

/** Places the phone `distanceM` north of the default property. */
export function moveFromSite(
  { dependencies }: TestEnvironment,
  distanceM: number,
): void {
  dependencies.location.setState({
    lat: 30.2672 + distanceM / METERS_PER_DEGREE_LATITUDE,
  });
}

export async function setForeground(
  { dependencies }: TestEnvironment,
  isForeground: boolean,
): Promise<void> {
  act(() => dependencies.appState.setForeground(isForeground));
  await advanceTime(100);
}

function getUnit(
  { buildings }: Assignment,
  unitNumber: string,
): AssignmentUnit {
  const unit = buildings
    .flatMap(building => building.units)
    .find(({ number }) => number === unitNumber);
  if (!unit) {
    throw new Error(`the assignment has no unit "${unitNumber}"`);
  }
  return unit;
}

/** Changes a unit on the server, and lets the app receive it. */
export async function publishUnitChange(
  { server, assignment }: RouteApp,
  unitNumber: string,
  changes: Partial<AssignmentUnit>,
): Promise<void> {
  Object.assign(getUnit(assignment, unitNumber), changes);
  server.publishChange({
    topic: 'assignments',
    propertyId: assignment.property.id,
  });
  await advanceTime(2_000);
}

export const TEAMMATE_RESULT: Partial<AssignmentUnit> = {
  status: 'collected',
  pickup: {
    id: 'teammate-pickup',
    porterId: 'teammate',
    porterName: 'Dana Reyes',
    reason: null,
    capturedAt: '2027-01-08T02:40:00.000Z',
    photo: null,
  },
};

export const RETURN_VISIT = {
  id: 'return-visit',
  note: 'Bags went out late',
  requestedAt: '2027-01-08T02:41:00.000Z',
};

export type StoredPickup = Schemas['Pickup'] & {
  unitNumber: string | undefined;
  /** The unit that was in the viewfinder, which the fake camera writes into the photo. */
  photographedUnit: string | undefined;
};

export function listStoredPickups({
  server,
  assignment,
}: RouteApp): StoredPickup[] {
  const units = assignment.buildings.flatMap(building => building.units);
  return [...server.state.pickups.values()].map(pickup => {
    const photo = server.state.photos.get(pickup.photoKey ?? '');
    return {
      ...pickup,
      unitNumber: units.find(unit => unit.id === pickup.unitId)?.number,
      photographedUnit: new TextDecoder()
        .decode(photo?.bytes)
        .match(/unit (\d+)/)?.[1],
    };
  });
}

/** Returns the labels of the rows that rendered during `operation`. Each render creates new actions. */
export async function listRenderedRows(
  operation: () => Promise<unknown>,
): Promise<string[]> {
  const listRowProps = () =>
    screen.getAllByRole('button', { name: /^Unit \d/ }).map(row => row.props);
  const earlierActions = new Set(
    listRowProps().map(props => props.accessibilityActions),
  );
  await operation();
  return listRowProps()
    .filter(props => !earlierActions.has(props.accessibilityActions))
    .map(props => props.accessibilityLabel);
}
