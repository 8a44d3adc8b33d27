import { randomUUID } from 'node:crypto';
import { mkdir, rename, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { pickups } from '../../src/database/schema/pickups.ts';
import { shifts } from '../../src/database/schema/shifts.ts';
import { readPhoto } from '../../src/features/media/service.ts';
import { buildUploadForm, createJpeg } from '../support/photos.ts';
import { getProgress } from '../support/progress.ts';
import { createOpenShift } from '../support/scenarios.ts';
import { START_TIME, type TestServer } from '../support/testServer.ts';
import { createDeployment, runProgram } from './deployment.ts';

const BUILDING_LABELS = ['A', 'B', 'C', 'D', 'E', 'F', 'G', 'H'];
const UNIT_NUMBERS = Array.from({ length: 40 }, (_, index) =>
  String(101 + index),
);
const UNIT_COUNT = BUILDING_LABELS.length * UNIT_NUMBERS.length;

/**
 * Uploads a photo pickup for every unit, with one client for each building that retries as
 * the app does. Calls `injectFault` under that load, and returns what the server then holds.
 */
async function uploadDuringFault(
  server: TestServer,
  injectFault: (getFailureCount: () => number) => Promise<unknown>,
) {
  const scenario = await createOpenShift(server, {
    property: {
      unitNumbersByBuilding: Object.fromEntries(
        BUILDING_LABELS.map(label => [label, UNIT_NUMBERS]),
      ),
    },
  });
  const { porter, property, shift } = scenario;
  const acknowledgedPhotos = new Map<string, Buffer>();
  let failureCount = 0;

  function postUntilAccepted(route: string, body: unknown): Promise<void> {
    const postOnce = async () => {
      const response = await porter.client.post(route, body).catch(() => null);
      if (response?.status !== 200) {
        failureCount += 1;
        throw new Error(
          `POST ${route} returned ${JSON.stringify(response?.body)}`,
        );
      }
    };
    return vi.waitFor(postOnce, { timeout: 90_000, interval: 200 });
  }

  const uploads = property.buildings.map(async building => {
    for (const unit of property.units.filter(
      ({ buildingId }) => buildingId === building.id,
    )) {
      const id = randomUUID();
      const jpeg = await createJpeg();
      await postUntilAccepted('/media', buildUploadForm(jpeg, { id }));
      await postUntilAccepted('/pickups', {
        id,
        shiftId: shift.id,
        unitId: unit.id,
        status: 'collected',
        photoKey: id,
        capturedAt: START_TIME,
      });
      acknowledgedPhotos.set(id, jpeg);
    }
  });
  await expect.poll(() => acknowledgedPhotos.size).toBeGreaterThan(20);
  await injectFault(() => failureCount);
  await Promise.all(uploads);

  const comparisons = await Promise.all(
    [...acknowledgedPhotos].map(async ([photoKey, jpeg]) =>
      (await readPhoto(server, photoKey, 'full'))?.equals(jpeg),
    ),
  );
  return {
    hasFailedRequests: failureCount > 0,
    pickupCount: await server.database.$count(pickups),
    intactPhotoCount: comparisons.filter(Boolean).length,
    buildings: (await getProgress(scenario)).buildings,
    shifts: await server.database.select().from(shifts),
  };
}

const EXPECTED_OUTCOME = {
  hasFailedRequests: true,
  pickupCount: UNIT_COUNT,
  intactPhotoCount: UNIT_COUNT,
  buildings: BUILDING_LABELS.map(label => ({
    label,
    collectedCount: UNIT_NUMBERS.length,
  })),
  shifts: [{ collectedCount: UNIT_COUNT }],
};

describe('every acknowledged pickup is stored and counted once', () => {
  it('when the server is killed', async () => {
    const deployment = await createDeployment();
    const { server, port, stop } = await deployment.startProcess();

    const outcome = await uploadDuringFault(server, async () => {
      await stop('SIGKILL');
      await deployment.startProcess({ PORT: port });
    });

    expect(outcome).toMatchObject(EXPECTED_OUTCOME);
  });

  // .ci/run sets the command for its throwaway cluster.
  const restartCommand = process.env.POSTGRES_RESTART_COMMAND ?? '';
  it.runIf(restartCommand)('when PostgreSQL restarts', async () => {
    const { server } = await (await createDeployment()).startProcess();

    const outcome = await uploadDuringFault(server, () =>
      runProgram('bash', ['-c', restartCommand]),
    );

    expect(outcome).toMatchObject(EXPECTED_OUTCOME);
  });

  it('when the media store fails', async () => {
    const deployment = await createDeployment();
    const volumePath = path.join(deployment.directory, 'volume');
    const filePath = path.join(deployment.directory, 'file');
    await Promise.all([mkdir(volumePath), writeFile(filePath, '')]);
    const linkMediaDirectory = async (targetPath: string) => {
      await symlink(targetPath, `${targetPath}.link`);
      await rename(`${targetPath}.link`, deployment.mediaDirectory);
    };
    await linkMediaDirectory(volumePath);
    const { server } = await deployment.startProcess();

    const outcome = await uploadDuringFault(server, async getFailureCount => {
      await linkMediaDirectory(filePath);
      await expect
        .poll(getFailureCount)
        .toBeGreaterThan(BUILDING_LABELS.length);
      await linkMediaDirectory(volumePath);
    });

    expect(outcome).toMatchObject(EXPECTED_OUTCOME);
  });
});
