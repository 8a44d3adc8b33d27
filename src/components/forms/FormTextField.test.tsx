import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { renderComponent } from '../../../test/renderComponent';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { Button } from '../Button';
import { FormTextField } from './FormTextField';

const schema = z.object({ password: z.string().min(8) });

function PasswordForm({ onSubmit }: { onSubmit?: (password: string) => void }) {
  const form = useValidatedForm(schema, { defaultValues: { password: '' } });
  return (
    <>
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        secureTextEntry
      />
      <Button
        label="Save"
        onPress={form.handleSubmit(({ password }) => onSubmit?.(password))}
      />
    </>
  );
}

function submitPassword(password: string) {
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it('submits the typed value', async () => {
  const onSubmit = jest.fn();
  renderComponent(<PasswordForm onSubmit={onSubmit} />);

  submitPassword('long enough');

  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith('long enough'));
});

it.each([
  ['en', '', 'This is required.'],
  ['en', 'short', 'Use at least 8 characters.'],
  ['es', 'short', 'Usa al menos 8 caracteres.'],
] as const)(
  'shows the error in %s for "%s"',
  async (language, password, expected) => {
    renderComponent(<PasswordForm />, language);

    submitPassword(password);

    expect(
      await screen.findByRole('alert', { name: expected }),
    ).toBeOnTheScreen();
  },
);

it('reveals a password', () => {
  renderComponent(<PasswordForm />);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});
