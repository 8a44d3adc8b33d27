import type { FC } from 'hono/jsx';
import {
  alertCircle,
  checkmarkCircle,
  cloudOfflineOutline,
} from 'ionicons/icons';
import { Icon } from '../components/Icon.tsx';

/** portal.js reveals the hidden toasts. */
export const Toasts: FC<{ message?: string }> = ({ message }) => (
  <div class="toasts" role="status">
    {message && (
      <p class="toast temporary">
        <Icon source={checkmarkCircle} />
        {message}
      </p>
    )}
    <p id="connection-toast" class="toast" hidden>
      <Icon source={cloudOfflineOutline} />
      Live updates are paused. Reconnecting…
    </p>
    <p id="save-error-toast" class="toast" hidden>
      <Icon source={alertCircle} />
      That wasn’t saved. Check your connection and try again.
    </p>
  </div>
);
