import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import type { Schemas } from '../../types/api';

/** Returns the server's setting. */
async function selectNinetyDays(): Promise<Schemas['PhotoRetention']> {
  const retention: Schemas['PhotoRetention'] = { retentionDays: null };
  await renderApp({
    role: 'admin',
    setUp({ server }) {
      server.setRoute('get', '/company/photo-retention', () => retention);
      server.setRoute('put', '/company/photo-retention', ({ body }) => {
        retention.retentionDays = body.retentionDays;
      });
    },
  });
  await pressControl('tab', 'Setup');
  await pressButton(/Photo retention/);
  await pressControl('radio', 'For 90 days');
  return retention;
}

it('saves no retention period before the admin confirms', async () => {
  const retention = await selectNinetyDays();

  await pressButton('Cancel');

  expect(retention.retentionDays).toBeNull();
});

it('shows a confirmed retention period as selected', async () => {
  await selectNinetyDays();

  await pressButton('Delete older photos');

  expect(
    await screen.findByRole('radio', { name: 'For 90 days', checked: true }),
  ).toBeOnTheScreen();
});

it('asks nothing when the current retention period is pressed', async () => {
  await selectNinetyDays();
  await pressButton('Delete older photos');
  await screen.findByRole('radio', { name: 'For 90 days', checked: true });

  await pressControl('radio', 'For 90 days');

  expect(screen.queryByText('Delete older photos')).toBeNull();
});
