import { screen } from '@testing-library/react-native';

import { buildAssignment, buildShift } from '../../../test/factories';
import { pressRouteButton, renderRouteRun } from '../../../test/renderRoute';

it('counts the repeated hour of a shift across midnight when daylight saving ends', async () => {
  // From 10 PM CDT to 1:30 AM CST.
  const openShift = buildShift({ clockInAt: '2027-11-07T03:00:00.000Z' });
  const clockOutAt = '2027-11-07T07:30:00.000Z';
  await renderRouteRun({
    assignment: buildAssignment({
      id: openShift.assignmentId,
      serviceDate: '2027-11-06',
      windowStartAt: '2027-11-07T03:00:00.000Z',
      windowEndAt: '2027-11-07T08:00:00.000Z',
      autoCloseAt: '2027-11-07T18:00:00.000Z',
      openShift,
      shifts: [openShift],
    }),
    setUp: ({ dependencies }) => dependencies.clock.setTime(clockOutAt),
  });

  await pressRouteButton('Clock Out');
  await pressRouteButton('Clock out anyway');

  expect(screen.getByText('4 h 30 min')).toBeVisible();
});
