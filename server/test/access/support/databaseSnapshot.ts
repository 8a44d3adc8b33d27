import { cp } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { deleteAllRows, type TestServer } from '../../support/testServer.ts';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

type Table = { name: string; columnList: string };

type StoredRow = { tableName: string; json: string };

export interface DatabaseInspector {
  /** Returns every row as JSON, sorted. */
  listRows(): Promise<string[]>;
  /** Returns the function that restores the current rows and logo files. */
  takeSnapshot(): Promise<() => Promise<void>>;
}

export function listUuids(text: string): string[] {
  return [...new Set(text.match(UUID_PATTERN))];
}

/** Inserts in one statement, which satisfies the foreign keys in any order. */
function buildInsertStatement(tables: Table[], rows: StoredRow[]) {
  const insertions = tables.map(({ name, columnList }) => {
    const tableRows = rows
      .filter(row => row.tableName === name)
      .map(row => row.json);
    const [table, columns] = [sql.raw(name), sql.raw(columnList)];
    return sql`inserted_${table} as (
      insert into ${table} (${columns}) overriding system value
      select ${columns} from json_populate_recordset(null::${table}, ${`[${tableRows.join()}]`})
    )`;
  });
  return sql`with ${sql.join(insertions, sql`, `)} select`;
}

export async function createDatabaseInspector({
  database,
  mediaDirectory,
}: TestServer): Promise<DatabaseInspector> {
  const { rows: tables } = await database.execute<Table>(`
    select table_name as name, string_agg(quote_ident(column_name), ', ') as "columnList"
    from information_schema.columns
    where table_schema = 'public' and is_generated = 'NEVER'
    group by table_name
  `);
  const rowQuery = tables
    .map(
      ({ name }) =>
        `select '${name}' as "tableName", to_json(${name})::text as json from ${name}`,
    )
    .join(' union all ');
  const selectRows = async () =>
    (await database.execute<StoredRow>(rowQuery)).rows;

  return {
    listRows: async () => (await selectRows()).map(row => row.json).sort(),
    async takeSnapshot() {
      const insertStatement = buildInsertStatement(tables, await selectRows());
      const logoDirectory = path.join(mediaDirectory, 'logos');
      const backupDirectory = `${logoDirectory}-backup`;
      await cp(logoDirectory, backupDirectory, { recursive: true });
      return async () => {
        await deleteAllRows(database);
        // The triggers would add the units to `active_unit_count`, which the snapshot already holds.
        await database.execute('alter table units disable trigger user');
        await database.execute(insertStatement);
        await database.execute('alter table units enable trigger user');
        await cp(backupDirectory, logoDirectory, { recursive: true });
      };
    },
  };
}
