import { act, screen, userEvent } from '@testing-library/react-native';

import {
  buildAssignment,
  buildAssignmentWithOpenShift,
  buildProperty,
} from '../../../test/factories';
import { pressButton, pressControl } from '../../../test/interactions';
import { addIssueReadRoutes } from '../../../test/issueSupport';
import { advanceTime, renderApp, type TestApp } from '../../../test/renderApp';
import type { SetUp } from '../../../test/testPhone';

async function openForm(
  setUp?: SetUp,
  assignments = [buildAssignmentWithOpenShift()],
): Promise<TestApp> {
  const app = await renderApp({
    setUp(context) {
      assignments.forEach(assignment =>
        context.server.addAssignment(context.user.id, assignment),
      );
      addIssueReadRoutes(context.server);
      return setUp?.(context);
    },
  });
  await pressControl('tab', 'Issues');
  await pressButton('Report issue');
  return app;
}

async function addPhoto(): Promise<void> {
  await pressButton('Add photo');
  await pressButton('Take photo');
}

function countPhotoFiles({ dependencies }: TestApp): number {
  return [...dependencies.disk.documentFiles.keys()].length;
}

describe('sending a report', () => {
  it('sends the type, category, unit, note and photos', async () => {
    const { server } = await openForm();

    await pressControl('radio', 'Bulk debris');
    await pressControl('radio', 'Mattress');
    await addPhoto();
    await addPhoto();
    await pressButton(/^Unit,/);
    await pressControl('radio', /Unit 102/);
    await userEvent.paste(
      screen.getByLabelText('Note (optional)'),
      'Blocks the walkway',
    );
    await pressButton('Send to manager');

    expect([...server.state.issues.values()]).toMatchObject([
      {
        type: 'debris',
        category: 'mattress',
        unit: { number: '102' },
        note: 'Blocks the walkway',
        photoKeys: [expect.any(String), expect.any(String)],
      },
    ]);
  });

  it('clears the category when the type changes', async () => {
    const { server } = await openForm();
    await pressControl('radio', 'Leaking bag');

    await pressControl('radio', 'Other');
    await addPhoto();
    await pressButton('Send to manager');

    expect([...server.state.issues.values()]).toMatchObject([
      { type: 'other', category: null },
    ]);
  });

  it('lists an offline report as waiting until it has synced', async () => {
    const { connectivity } = (await openForm()).dependencies;
    act(() => connectivity.setOnline(false));
    await addPhoto();
    await pressButton('Send to manager');
    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();

    act(() => connectivity.setOnline(true));
    await advanceTime(2_000);

    expect(screen.getAllByText('Open')).toHaveLength(1);
  });

  it('requires a photo', async () => {
    const { server } = await openForm();

    await pressButton('Send to manager');

    expect(screen.getAllByText('Add at least one photo.')).not.toHaveLength(0);
    expect(server.state.issues.size).toBe(0);
  });

  it('asks for the property when the porter has several and no open shift', async () => {
    const property = buildProperty({ name: 'The Marlowe' });
    await openForm(undefined, [
      buildAssignment(),
      buildAssignment({ property }),
    ]);

    expect(
      screen.getByRole('button', { name: 'Property, Choose' }),
    ).toBeOnTheScreen();
  });

  it('explains that a porter without a route cannot report', async () => {
    await openForm(undefined, []);

    expect(screen.getByText(/any property on your routes/)).toBeOnTheScreen();
  });
});

describe('photos', () => {
  it('offers no sixth photo', async () => {
    await openForm();

    for (let index = 0; index < 5; index += 1) {
      await addPhoto();
    }

    expect(screen.getByText('5 of 5')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });

  it('deletes the file of a removed photo', async () => {
    const app = await openForm();
    await addPhoto();

    await pressButton('Photo 1');
    await pressButton('Remove photo');

    expect(screen.getByText('0 of 5')).toBeOnTheScreen();
    expect(countPhotoFiles(app)).toBe(0);
  });

  it('adds one photo for a double tap on the shutter', async () => {
    const { camera } = (await openForm()).dependencies;
    const completeCapture = camera.deferNextCapture();
    await addPhoto();

    await pressButton('Take photo');
    completeCapture();
    await advanceTime(1_000);

    expect(screen.getByText('1 of 5')).toBeOnTheScreen();
  });

  it('asks for the camera permission when the camera opens', async () => {
    const { dependencies } = await openForm(context =>
      context.dependencies.permissions.setStatus('camera', 'undetermined'),
    );

    await addPhoto();

    expect(dependencies.permissions.promptedNames).toEqual(['camera']);
  });

  it('links to the settings when the camera is blocked', async () => {
    const { dependencies } = await openForm(context =>
      context.dependencies.permissions.setStatus('camera', 'blocked'),
    );

    await pressButton('Add photo');
    await pressButton('Open settings');

    expect(dependencies.permissions.openedSettings).toEqual(['app']);
  });

  it('says so when the storage is full', async () => {
    (await openForm()).dependencies.photoFiles.setStorageFull(true);

    await addPhoto();

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });
});

describe('a draft', () => {
  it('survives a restart with its note and photo', async () => {
    const app = await openForm();
    await addPhoto();
    await userEvent.paste(screen.getByLabelText('Note (optional)'), 'Torn bag');

    await app.restart();
    await pressControl('tab', 'Issues');
    await pressButton('Continue');
    await pressButton('Send to manager');

    expect([...app.server.state.issues.values()]).toMatchObject([
      { note: 'Torn bag', photoKeys: [expect.any(String)] },
    ]);
  });

  it('is deleted with its photos after a confirmed close', async () => {
    const app = await openForm();
    await addPhoto();

    await pressButton('Close');
    await pressButton('Discard');

    expect(
      await screen.findByRole('button', { name: 'Report issue' }),
    ).toBeOnTheScreen();
    expect(countPhotoFiles(app)).toBe(0);
  });

  it('can be replaced when the form opens at another unit', async () => {
    const app = await openForm();
    await addPhoto();
    await app.restart();
    await pressButton('Resume');
    await pressButton('Unit 102, Pending');
    await advanceTime(1_000);

    await pressButton('More');
    await pressButton(/^Report an issue/);
    await pressButton('Discard and start over');

    expect(screen.getByText('0 of 5')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^Unit, .*102/ }),
    ).toBeOnTheScreen();
  });

  it('is not offered again when it was queued but not deleted', async () => {
    const app = await openForm();
    await addPhoto();
    jest
      .spyOn(app.dependencies.storage, 'removeItem')
      .mockRejectedValue(new Error('injected failure'));
    await pressButton('Send to manager');

    await app.restart();
    await pressControl('tab', 'Issues');

    expect(
      screen.getByRole('button', { name: 'Report issue' }),
    ).toBeOnTheScreen();
  });
});
