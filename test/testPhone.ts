import {
  createFakeDependencies,
  type FakeDependencies,
} from '../dev/adapters/createFakeDependencies';
import {
  createInMemoryServer,
  DEFAULT_PASSWORD,
  type InMemoryServer,
} from '../dev/server/createInMemoryServer';
import type { Role } from '../src/domain';
import {
  preferencesChanged,
  type Preferences,
} from '../src/redux/preferencesSlice';
import { getAppServices, type AppServices } from '../src/services/appServices';
import type { UserServices } from '../src/services/userServices';
import type { CurrentUser } from '../src/types/api';
import { buildUser, DURING_WINDOW_AT } from './factories';

export interface TestEnvironment {
  server: InMemoryServer;
  dependencies: FakeDependencies;
  user: CurrentUser;
}

/** Prepares the server and the device before the app starts. */
export type SetUp = (environment: TestEnvironment) => unknown;

export interface TestPhoneOptions {
  /** The role of the default `user`. Defaults to porter. */
  role?: Role;
  user?: CurrentUser;
  /** Defaults to true. */
  isSignedIn?: boolean;
  /** `hasSeenIntroduction` defaults to true. */
  preferences?: Partial<Preferences>;
  setUp?: SetUp;
}

/** The app's services on a simulated phone, without React. */
export interface TestPhone extends TestEnvironment {
  services: AppServices;
  /** Throws while nobody is signed in. */
  getUserServices(): UserServices;
  /** Ends this process and returns a new one on the same disk, online again. */
  restart(setUp?: SetUp): Promise<TestPhone>;
}

const startedServices: AppServices[] = [];

async function stopServices({ auth }: AppServices): Promise<void> {
  await auth.getUserServices()?.stop();
}

afterEach(async () => {
  await Promise.all(startedServices.splice(0).map(stopServices));
});

async function startProcess(environment: TestEnvironment): Promise<TestPhone> {
  const { server, dependencies } = environment;
  const services = getAppServices(dependencies);
  startedServices.push(services);
  await services.restoreState();
  return {
    ...environment,
    services,
    getUserServices() {
      const userServices = services.auth.getUserServices();
      if (!userServices) {
        throw new Error('getUserServices requires a signed-in user');
      }
      return userServices;
    },
    async restart(setUp) {
      await stopServices(services);
      const nextEnvironment = {
        ...environment,
        dependencies: createFakeDependencies({
          fetch: server.fetch,
          disk: dependencies.disk,
        }),
      };
      await setUp?.(nextEnvironment);
      return startProcess(nextEnvironment);
    },
  };
}

/** Adds `user` to the server and signs them in. */
export function signIn(
  { server, services }: Pick<TestPhone, 'server' | 'services'>,
  user: CurrentUser,
): Promise<void> {
  server.addUser(user);
  return services.auth.signIn({
    email: user.email,
    password: DEFAULT_PASSWORD,
  });
}

/** Also installs Jest's fake timers, starting at `DURING_WINDOW_AT`. */
export async function startTestPhone({
  role = 'porter',
  user = buildUser({ role }),
  isSignedIn = true,
  preferences,
  setUp,
}: TestPhoneOptions = {}): Promise<TestPhone> {
  jest.useFakeTimers({
    now: new Date(DURING_WINDOW_AT),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  const server = createInMemoryServer();
  server.addUser(user);

  // A first process writes the session and the preferences to the disk.
  const dependencies = createFakeDependencies({ fetch: server.fetch });
  const phone = await startProcess({ server, dependencies, user });
  phone.services.store.dispatch(
    preferencesChanged({ hasSeenIntroduction: true, ...preferences }),
  );
  if (isSignedIn) {
    await signIn(phone, user);
  }
  server.requests.length = 0;
  return phone.restart(setUp);
}
