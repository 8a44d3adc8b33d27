import { buildUser } from '../../test/factories';
import { signIn } from '../../test/testPhone';
import { goOffline, startTestPorter } from '../../test/testPorter';
import { getDraftKey } from '../services/draftKeys';
import { ISSUE_DRAFT_TYPE } from '../services/issueDraft';
import { getMessageDraftType } from '../services/messageDraft';

/** Returns a porter whose app has saved a photo and has not written its item. */
async function savePhotoWithoutItem() {
  const porter = await startTestPorter();
  const photo = await porter.getEngine().savePhoto(porter.capturePhoto());
  return { porter, photo };
}

describe('on start', () => {
  it('deletes a photo whose item was never written', async () => {
    const { porter } = await savePhotoWithoutItem();

    await porter.restart();

    expect(porter.countPhotoFiles()).toBe(0);
  });

  it.each([ISSUE_DRAFT_TYPE.name, getMessageDraftType('property-id').name])(
    'keeps the photo of %s',
    async draftName => {
      const { porter, photo } = await savePhotoWithoutItem();
      await porter.dependencies.storage.setItem(
        getDraftKey(draftName, porter.user.id),
        JSON.stringify({ photos: [photo] }),
      );

      await porter.restart();

      expect(porter.countPhotoFiles()).toBe(1);
    },
  );

  it('keeps a photo that could belong to an unreadable item', async () => {
    const { porter } = await savePhotoWithoutItem();
    await porter.dependencies.storage.setItem(
      `queue:${porter.user.id}:unreadable`,
      '{"version":2}',
    );

    await porter.restart();

    expect(porter.countPhotoFiles()).toBe(1);
  });

  it("keeps the photo of another user's queued pickup", async () => {
    const porter = await startTestPorter();
    goOffline(porter);
    await porter.recordPickup('101');
    await porter.services.auth.signOut();

    await signIn(await porter.restart(), buildUser());

    expect(porter.countPhotoFiles()).toBe(1);
  });

  it('loads the queue when the photo directory cannot be listed', async () => {
    const porter = await startTestPorter();
    goOffline(porter);
    await porter.recordPickup('101');

    const restarted = await porter.restart(({ dependencies }) => {
      dependencies.photoFiles.listFiles = () =>
        Promise.reject(new Error('EIO: i/o error'));
    });
    await restarted.getEngine().drain();

    expect(porter.server.state.pickups.size).toBe(1);
  });
});
