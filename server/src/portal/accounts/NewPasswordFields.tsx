import type { FC } from 'hono/jsx';
import type { Language } from '../../domain/languages.ts';
import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../../domain/limits.ts';
import { newPasswordSchema } from '../../features/auth/schemas.ts';
import { TextField } from '../components/fields.tsx';
import { ACCOUNT_TEXT } from './accountText.ts';

export type PasswordError = 'length' | 'mismatch';

export function findPasswordError(
  password: string,
  confirmation: string | undefined,
): PasswordError | undefined {
  if (!newPasswordSchema.safeParse(password).success) {
    return 'length';
  }
  return password === confirmation ? undefined : 'mismatch';
}

interface NewPasswordFieldsProps {
  language: Language;
  /** Password managers save the new password under this name. */
  email: string;
  error?: PasswordError;
}

export const NewPasswordFields: FC<NewPasswordFieldsProps> = ({
  language,
  email,
  error,
}) => {
  const text = ACCOUNT_TEXT[language];
  return (
    <>
      <TextField
        name="email"
        label={text.emailLabel}
        type="email"
        autocomplete="username"
        value={email}
        readonly
      />
      <TextField
        name="password"
        label={text.passwordLabel}
        hint={text.passwordHint}
        error={error === 'length' ? text.passwordError : undefined}
        type="password"
        autocomplete="new-password"
        minlength={MIN_PASSWORD_LENGTH}
        maxlength={MAX_PASSWORD_LENGTH}
        required
      />
      <TextField
        name="confirmation"
        label={text.confirmationLabel}
        error={error === 'mismatch' ? text.confirmationError : undefined}
        type="password"
        autocomplete="new-password"
        required
      />
    </>
  );
};
