import type { AppDependencies } from '../adapters/appDependencies';
import { getAppServices } from './appServices';

/** The work that the OS schedules while the app is in the background or closed. One task's failure stops no other. */
export async function runBackgroundTasks(
  dependencies: AppDependencies,
): Promise<void> {
  const { auth, i18n, restoreState } = getAppServices(dependencies);
  await restoreState();
  await Promise.allSettled([
    auth.getUserServices()?.syncEngine.drain(),
    auth.getUserServices()?.pushReceiver.showPendingPushes(i18n),
    auth.sendPendingLogouts(),
  ]);
}
