import type pg from 'pg';
import { describe, expect, it } from 'vitest';
import { getDatabaseUrl } from '../../dev/databaseAdmin.ts';
import { connectDatabase } from '../../src/database/connection.ts';
import { createLogger } from '../../src/logger.ts';

describe('database.transaction', () => {
  it('releases a connection that breaks before the transaction begins', async () => {
    const database = connectDatabase(
      getDatabaseUrl('postgres'),
      createLogger('silent'),
    );
    const pool = database.$client;
    pool.once('acquire', (connection: pg.Client) => void connection.end());

    await expect(
      database.transaction(transaction => transaction.execute('select 1')),
    ).rejects.toThrow('begin');

    expect(pool.totalCount).toBe(0);
  });
});
