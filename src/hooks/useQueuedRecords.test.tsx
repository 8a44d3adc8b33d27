import { act } from '@testing-library/react-native';

import { renderPorterHook } from '../../test/renderAssignments';
import { goOffline, startTestPorter } from '../../test/testPorter';
import { useQueuedIssues, useQueuedMessages } from './useQueuedRecords';

it('lists an issue as soon as it is submitted offline', async () => {
  const porter = await startTestPorter();
  goOffline(porter);
  const { result } = await renderPorterHook(porter, () =>
    useQueuedIssues(undefined),
  );

  const id = await act(() => porter.submitIssue());

  expect(result.current).toMatchObject([{ id }]);
});

it('lists a synced message only until the fetched list has it', async () => {
  const porter = await startTestPorter();
  const listedMessages = [{ id: await porter.sendMessage() }];
  const unlistedId = await porter.sendMessage();
  await porter.getEngine().drain();

  const { result } = await renderPorterHook(porter, () =>
    useQueuedMessages(listedMessages),
  );

  expect(result.current).toMatchObject([
    { id: unlistedId, syncState: 'synced' },
  ]);
});
