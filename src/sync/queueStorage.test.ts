import { createFakeKeyValueStorage } from '../../dev/adapters/fakeStorage';
import itemsByKey from '../../test/fixtures/queueVersion1.json';
import { createQueueStorage } from './queueStorage';

// Phones hold items in this format. Never edit the fixture: add one for the next version.
it('reads every item of a version 1 queue, in the order of recording', async () => {
  const entries = Object.entries(itemsByKey)
    .reverse()
    .map(([key, item]) => [key, JSON.stringify(item)] as const);
  const storage = createFakeKeyValueStorage(new Map(entries), () => {});

  const storedQueue = await createQueueStorage(storage, 'user-1').readItems();

  expect(storedQueue).toEqual({
    items: Object.values(itemsByKey),
    unreadableCount: 0,
  });
});
