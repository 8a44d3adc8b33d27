import type { BackgroundScheduler } from '../../src/adapters/backgroundScheduler';

export interface FakeBackgroundScheduler extends BackgroundScheduler {
  /** Runs the registered task as the OS would. */
  runTask(): Promise<void>;
}

export function createFakeBackgroundScheduler(): FakeBackgroundScheduler {
  let registeredTask: (() => Promise<void>) | null = null;
  return {
    async registerTask(task) {
      registeredTask = task;
    },
    async runTask() {
      if (registeredTask === null) {
        throw new Error('runTask was called before registerTask');
      }
      await registeredTask();
    },
  };
}
