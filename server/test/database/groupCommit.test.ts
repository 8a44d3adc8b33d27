import { describe, expect, it } from 'vitest';
import { createGroupCommit } from '../../src/database/groupCommit.ts';

/** Outputs the batch itself, and fails when it contains "invalid". */
const commitInput = createGroupCommit(async (inputs: string[]) => {
  if (inputs.includes('invalid')) {
    throw new Error('batch contains an invalid input');
  }
  return inputs;
});

describe('createGroupCommit', () => {
  it('batches the inputs that arrive during a commit of their key', async () => {
    const batches = await Promise.all(
      ['a', 'b', 'c'].map(input => commitInput('key', input)),
    );

    expect(batches).toEqual([['a'], ['b', 'c'], ['b', 'c']]);
  });

  it('keeps the inputs of different keys apart', async () => {
    const batches = await Promise.all(
      ['a', 'b', 'c'].map(input => commitInput(input, input)),
    );

    expect(batches).toEqual([['a'], ['b'], ['c']]);
  });

  it('rejects only the invalid input of a batch', async () => {
    const results = await Promise.allSettled(
      ['a', 'invalid', 'c'].map(input => commitInput('key', input)),
    );

    expect(results.map(result => result.status)).toEqual([
      'fulfilled',
      'rejected',
      'fulfilled',
    ]);
  });
});
