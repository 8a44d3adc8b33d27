import { createRoot } from 'react-dom/client';
import App from '../../../App';
import { getElementById } from '../getElementById';
import { createPhone } from './createPhone';

function updateStatusBarTime(): void {
  const time = window.phone.dependencies.clock.getCurrentTime();
  const minutes = String(time.getMinutes()).padStart(2, '0');
  getElementById('status-bar-time').textContent =
    `${time.getHours() % 12 || 12}:${minutes}`;
}

async function startPhone(): Promise<void> {
  const deviceName =
    new URLSearchParams(location.search).get('device') ?? 'default';
  window.phone = await createPhone(deviceName);
  updateStatusBarTime();
  setInterval(updateStatusBarTime, 5000);
  createRoot(getElementById('root')).render(
    <App dependencies={window.phone.dependencies} />,
  );
}

void startPhone();
