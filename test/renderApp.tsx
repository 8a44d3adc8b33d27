import {
  act,
  configure,
  renderAsync,
  screen,
} from '@testing-library/react-native';

import App from '../App';
import {
  startTestPhone,
  type SetUp,
  type TestPhone,
  type TestPhoneOptions,
} from './testPhone';

// `findBy…` and `waitFor` count fake time, so a slow machine cannot make them time out.
configure({ asyncUtilTimeout: 3_000 });

export interface TestApp extends Omit<TestPhone, 'restart'> {
  /** Closes the app and returns a new one on the same disk, online again. */
  restart(setUp?: SetUp): Promise<TestApp>;
}

/** Advances the fake timers and renders the resulting updates. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderOnPhone(phone: TestPhone): Promise<TestApp> {
  await renderAsync(<App dependencies={phone.dependencies} />);
  await advanceTime(0);
  return {
    ...phone,
    async restart(setUp) {
      await screen.unmountAsync();
      return renderOnPhone(await phone.restart(setUp));
    },
  };
}

/** Renders the whole app against the in-memory server, with fake devices and fake timers. */
export async function renderApp(options?: TestPhoneOptions): Promise<TestApp> {
  return renderOnPhone(await startTestPhone(options));
}
