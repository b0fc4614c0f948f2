import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

type Parameter = string | number;

export interface Database {
  runScript: (sql: string) => Promise<void>;
  run: (sql: string, ...parameters: Parameter[]) => Promise<unknown>;
  select: <Row>(sql: string, ...parameters: Parameter[]) => Promise<Row[]>;
  close: () => Promise<void>;
}

/** SQLite files, by name. */
export interface Databases {
  open: (name: string) => Promise<Database>;
  /** The database must be closed. */
  remove: (name: string) => Promise<void>;
}

export const phoneDatabases: Databases = {
  async open(name) {
    const file = await openDatabaseAsync(name);
    return {
      runScript: (sql) => file.execAsync(sql),
      run: (sql, ...parameters) => file.runAsync(sql, parameters),
      select: (sql, ...parameters) => file.getAllAsync(sql, parameters),
      close: () => file.closeAsync(),
    };
  },
  async remove(name) {
    // expo-sqlite refuses to delete a file that is not there, and opening makes sure that it is.
    const file = await openDatabaseAsync(name);
    await file.closeAsync();
    await deleteDatabaseAsync(name);
  },
};
