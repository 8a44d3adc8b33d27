import { fireEvent, screen } from '@testing-library/react-native';

import { Refusal } from '../../../dev/server/routing';
import { pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const VALUES_BY_LABEL = {
  'Current password': 'the old password',
  'New password': 'a new long password',
  'Repeat the new password': 'a new long password',
};

async function submitPasswords(
  overrides?: Partial<typeof VALUES_BY_LABEL>,
): Promise<void> {
  const { server } = await renderApp();
  server.setRoute('put', '/me/password', ({ body }) => {
    if (body.currentPassword !== VALUES_BY_LABEL['Current password']) {
      throw new Refusal(
        422,
        'incorrect_password',
        'currentPassword is incorrect',
      );
    }
    return undefined;
  });
  await pressControl('tab', 'Account');
  await pressButton(/Change password/);
  for (const [label, text] of Object.entries({
    ...VALUES_BY_LABEL,
    ...overrides,
  })) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await pressButton('Save password');
}

it('closes after the password is changed', async () => {
  await submitPasswords();

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  expect(screen.queryByLabelText('New password')).not.toBeOnTheScreen();
});

it('reports a wrong current password', async () => {
  await submitPasswords({ 'Current password': 'wrong' });

  expect(
    await screen.findByText("That isn't your current password."),
  ).toBeOnTheScreen();
});

it('reports two different new passwords', async () => {
  await submitPasswords({ 'Repeat the new password': 'another password' });

  expect(
    await screen.findByText('The two passwords don’t match.'),
  ).toBeOnTheScreen();
});
