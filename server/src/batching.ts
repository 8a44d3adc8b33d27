import { setImmediate } from 'node:timers/promises';
import { memoizeByObject } from './memoizeByObject.ts';

/** A batch that waits for a lock or a dead connection delays the next batch by at most this long. */
const MAX_BATCH_WAIT_MS = 250;

interface PendingCall<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

/**
 * Returns a function that takes one input and resolves with the output of its batch. Calls that
 * arrive while a batch is running form the next batch, so concurrent requests
 * share their round trips and commits. No call joins a batch that started before it.
 *
 * `runBatch` must be idempotent: after a failure, each input is retried alone, so that
 * an invalid input fails no other.
 */
export function createBatcher<Input, Output>(
  runBatch: (inputs: Input[]) => Promise<Output>,
): (input: Input) => Promise<Output> {
  type Calls = PendingCall<Input, Output>[];
  const pendingCalls: Calls = [];
  let isDraining = false;

  async function settleCalls(calls: Calls): Promise<void> {
    try {
      const output = await runBatch(calls.map(call => call.input));
      calls.forEach(call => call.resolve(output));
    } catch (error) {
      if (calls.length === 1) {
        calls.forEach(call => call.reject(error));
      } else {
        await Promise.all(calls.map(call => settleCalls([call])));
      }
    }
  }

  async function drainCalls(): Promise<void> {
    isDraining = true;
    while (pendingCalls.length > 0) {
      // Lets the other requests of this event loop iteration join.
      await setImmediate();
      let timer: NodeJS.Timeout | undefined;
      await Promise.race([
        settleCalls(pendingCalls.splice(0)),
        new Promise(
          resolve => (timer = setTimeout(resolve, MAX_BATCH_WAIT_MS)),
        ),
      ]);
      clearTimeout(timer);
    }
    isDraining = false;
  }

  return input =>
    new Promise((resolve, reject) => {
      pendingCalls.push({ input, resolve, reject });
      if (!isDraining) {
        void drainCalls();
      }
    });
}

/** Declares a statement or transaction that concurrent calls on one executor share. See `createBatcher`. */
export function defineBatchedCall<Executor extends object, Input, Output>(
  runBatch: (executor: Executor, inputs: Input[]) => Promise<Output>,
): (executor: Executor, input: Input) => Promise<Output> {
  const getBatcher = memoizeByObject((executor: Executor) =>
    createBatcher((inputs: Input[]) => runBatch(executor, inputs)),
  );
  return (executor, input) => getBatcher(executor)(input);
}
