import { useEffect, useRef, useState, type ReactElement } from 'react';
import accounts from '../../../server/dev/accounts.json';
import type {
  PhoneControls,
  PhoneOutput,
  PhoneSettings,
} from '../phoneControls';
import { OptionSelect } from './OptionSelect';
import { OutputSection } from './OutputSection';
import { SettingsSections } from './SettingsSections';
import { submitSignInForm } from './submitSignInForm';

const REFRESH_INTERVAL_MS = 400;
const LARGE_SCREEN = { width: 390, height: 844 };
const SCREEN_SIZES = {
  '390 × 844': LARGE_SCREEN,
  '360 × 640': { width: 360, height: 640 },
};

interface PhoneSnapshot {
  controls: PhoneControls;
  settings: PhoneSettings;
  output: PhoneOutput;
}

function takeSnapshot(
  frame: HTMLIFrameElement | null,
): PhoneSnapshot | undefined {
  const controls = frame?.contentWindow?.phone;
  return (
    controls && {
      controls,
      settings: controls.getSettings(),
      output: controls.getOutput(),
    }
  );
}

export function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [deviceName, setDeviceName] = useState(
    sessionStorage.getItem('deviceName') ?? 'default',
  );
  const [screenSize, setScreenSize] = useState(LARGE_SCREEN);
  const [phone, setPhone] = useState<PhoneSnapshot>();

  useEffect(() => {
    const timer = setInterval(
      () => setPhone(takeSnapshot(frameRef.current)),
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  function restartApp(): void {
    frameRef.current?.contentWindow?.location.reload();
  }

  function switchAccount(account: (typeof accounts)[number]): void {
    const frame = frameRef.current;
    frame?.addEventListener(
      'load',
      () =>
        frame.contentDocument &&
        submitSignInForm(frame.contentDocument, account),
      { once: true },
    );
    if (account.email === deviceName) {
      restartApp();
    }
    sessionStorage.setItem('deviceName', account.email);
    setDeviceName(account.email);
  }

  function updateSettings(changes: Partial<PhoneSettings>): void {
    phone?.controls.updateSettings(changes);
    setPhone(takeSnapshot(frameRef.current));
  }

  return (
    <main>
      <iframe
        ref={frameRef}
        title="Nightround app"
        src={`/phone.html?device=${encodeURIComponent(deviceName)}`}
        {...screenSize}
      />
      <div className="panel">
        <header>
          <h1>Nightround preview</h1>
          <p>
            The app and the server are real. The camera, GPS and network are
            simulated.
          </p>
        </header>
        <section className="wide">
          <h2>Sign in, each account on its own phone</h2>
          <div className="accounts">
            {accounts.map(account => (
              <button
                key={account.email}
                aria-pressed={account.email === deviceName}
                title={`Password: ${account.password}`}
                onClick={() => switchAccount(account)}
              >
                <strong>{account.role}</strong>
                <small>{account.email}</small>
              </button>
            ))}
          </div>
        </section>
        {phone && (
          <>
            <SettingsSections
              settings={phone.settings}
              onChange={updateSettings}
            />
            <section>
              <h2>Device</h2>
              <OptionSelect
                label="Screen"
                options={SCREEN_SIZES}
                value={screenSize}
                onChange={setScreenSize}
              />
              <button onClick={restartApp}>Restart the app</button>
              <button onClick={phone.controls.eraseDevice}>
                Erase this phone
              </button>
            </section>
            <OutputSection
              output={phone.output}
              onNotificationPress={
                phone.controls.dependencies.notifications.pressNotification
              }
            />
          </>
        )}
      </div>
    </main>
  );
}
