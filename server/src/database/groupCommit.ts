interface PendingWrite<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

/**
 * Returns a function that commits one input and resolves with the output of its batch. An input
 * is committed at once when its key is idle; otherwise it joins the key's next batch. Writes that
 * would queue for one lock thus share a transaction and occupy one connection.
 *
 * `commitBatch` must be idempotent: after a failure, each input is retried alone, so that
 * an invalid input fails no other.
 */
export function createGroupCommit<Input, Output>(
  commitBatch: (inputs: Input[]) => Promise<Output>,
): (key: string, input: Input) => Promise<Output> {
  type Queue = PendingWrite<Input, Output>[];
  const queuesByKey = new Map<string, Queue>();

  async function commitWrites(writes: Queue): Promise<void> {
    try {
      const output = await commitBatch(writes.map(write => write.input));
      writes.forEach(write => write.resolve(output));
    } catch (error) {
      if (writes.length === 1) {
        writes.forEach(write => write.reject(error));
      } else {
        await Promise.all(writes.map(write => commitWrites([write])));
      }
    }
  }

  async function drainQueue(key: string, queue: Queue): Promise<void> {
    queuesByKey.set(key, queue);
    while (queue.length > 0) {
      await commitWrites(queue.splice(0));
    }
    queuesByKey.delete(key);
  }

  return (key, input) =>
    new Promise((resolve, reject) => {
      const write = { input, resolve, reject };
      const queue = queuesByKey.get(key);
      if (queue) {
        queue.push(write);
      } else {
        void drainQueue(key, [write]);
      }
    });
}
