import type { FC } from 'hono/jsx';
import { MAX_EMAIL_LENGTH, MAX_PASSWORD_LENGTH } from '../../domain/limits.ts';
import { TextField } from '../components/fields.tsx';
import { Notice } from '../components/Notice.tsx';
import { PublicPage } from '../components/PublicPage.tsx';
import { SIGN_IN_PATH } from '../paths.ts';

interface SignInPageProps {
  next?: string;
  email?: string;
  error?: string;
}

export const SignInPage: FC<SignInPageProps> = ({ next, email, error }) => (
  <PublicPage
    title="Manager Portal"
    description="Sign in to see service, issues and reports for your properties."
  >
    {error && <Notice tone="danger">{error}</Notice>}
    <form class="stack" method="post" action={SIGN_IN_PATH}>
      <input type="hidden" name="next" value={next} />
      <TextField
        name="email"
        label="Email"
        type="email"
        autocomplete="username"
        value={email}
        maxlength={MAX_EMAIL_LENGTH}
        required
        autofocus={!email}
      />
      <TextField
        name="password"
        label="Password"
        type="password"
        autocomplete="current-password"
        maxlength={MAX_PASSWORD_LENGTH}
        required
        autofocus={Boolean(email)}
      />
      <button class="button primary">Sign in</button>
      <a class="text-link" href="/portal/forgot-password">
        Forgot your password?
      </a>
    </form>
  </PublicPage>
);
