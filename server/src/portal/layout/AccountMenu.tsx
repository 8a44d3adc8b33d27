import type { FC } from 'hono/jsx';
import { logOutOutline, personCircleOutline } from 'ionicons/icons';
import type { CurrentUser } from '../../features/auth/schemas.ts';
import { Icon } from '../components/Icon.tsx';
import { SIGN_OUT_PATH } from '../paths.ts';

export const AccountMenu: FC<{ user: CurrentUser }> = ({ user }) => (
  <>
    <button
      type="button"
      class="account-button"
      popovertarget="account-menu"
      aria-label={`Account: ${user.displayName}`}
    >
      <Icon source={personCircleOutline} />
      <span class="wide-only">{user.displayName}</span>
    </button>
    <form
      id="account-menu"
      class="menu"
      popover="auto"
      method="post"
      action={SIGN_OUT_PATH}
    >
      <p>
        <strong>{user.displayName}</strong>
        <br />
        <span class="small">{user.email}</span>
      </p>
      <hr />
      <button>
        <Icon source={logOutOutline} />
        Sign out
      </button>
    </form>
  </>
);
