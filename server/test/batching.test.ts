import { setImmediate } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { createBatcher } from '../src/batching.ts';

/** Outputs the batch itself. It fails when it contains "invalid", and never ends when it contains "blocked". */
async function runBatch(inputs: string[]): Promise<string[]> {
  if (inputs.includes('invalid')) {
    throw new Error('batch contains an invalid input');
  }
  return inputs.includes('blocked') ? new Promise<never>(() => {}) : inputs;
}

describe('createBatcher', () => {
  it('batches concurrent inputs', async () => {
    const getBatch = createBatcher(runBatch);

    const batches = await Promise.all(['a', 'b'].map(input => getBatch(input)));

    expect(batches).toEqual([
      ['a', 'b'],
      ['a', 'b'],
    ]);
  });

  it('rejects only the invalid input of a batch', async () => {
    const getBatch = createBatcher(runBatch);

    const results = await Promise.allSettled(
      ['a', 'invalid', 'c'].map(input => getBatch(input)),
    );

    expect(results.map(result => result.status)).toEqual([
      'fulfilled',
      'rejected',
      'fulfilled',
    ]);
  });

  it('runs the next batch while an earlier one is blocked', async () => {
    const getBatch = createBatcher(runBatch);
    void getBatch('blocked');
    await setImmediate();

    expect(await getBatch('a')).toEqual(['a']);
  });
});
