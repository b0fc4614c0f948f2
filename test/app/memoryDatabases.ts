import type { Databases } from '@story/app/src/device/databases.ts';
import initSqlJs, { type Database as SqliteFile } from 'sql.js';

export interface MemoryDatabases extends Databases {
  files: Map<string, SqliteFile>;
}

/** Real SQLite, compiled to WebAssembly. Its files last as long as the test's phone. */
export function memoryDatabases(): MemoryDatabases {
  const files = new Map<string, SqliteFile>();
  return {
    files,
    async open(name) {
      const file = files.get(name) ?? new (await initSqlJs()).Database();
      files.set(name, file);
      let isOpen = true;
      function opened(): SqliteFile {
        if (!isOpen) throw new Error('The database is closed.');
        return file;
      }
      return {
        runScript: async (sql) => void opened().exec(sql),
        run: async (sql, ...parameters) => opened().run(sql, parameters),
        select: async (sql, ...parameters) => selectRows(opened(), sql, parameters),
        close: async () => void (isOpen = false),
      };
    },
    remove: async (name) => void files.delete(name),
  };
}

function selectRows<Row>(file: SqliteFile, sql: string, parameters: (string | number)[]): Row[] {
  const statement = file.prepare(sql, parameters);
  const rows: Row[] = [];
  while (statement.step()) rows.push(statement.getAsObject() as Row);
  statement.free();
  return rows;
}
