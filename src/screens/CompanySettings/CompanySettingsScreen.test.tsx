import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function editCompanyName(name: string): Promise<void> {
  await renderApp({
    role: 'admin',
    setUp({ server, user }) {
      server.setRoute('put', '/company/settings', ({ body }) => {
        const company = { ...user.company, ...body };
        server.addUser({ ...user, company });
        return company;
      });
    },
  });
  await pressControl('tab', 'Setup');
  await pressButton(/Company settings/);
  fireEvent.changeText(screen.getByLabelText('Company name'), name);
}

it('shows a saved name on the Setup tab', async () => {
  await editCompanyName('Lakeside Valet');

  await pressButton('Save');

  expect(await screen.findByText('Lakeside Valet')).toBeOnTheScreen();
});

it('asks before discarding an edit', async () => {
  await editCompanyName('Lakeside Valet');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
