import { openDatabaseAsync } from 'expo-sqlite';

import type { RunSql } from './dialect';

export async function openFile(name: string): Promise<RunSql> {
  const file = await openDatabaseAsync(name);
  return (sql, parameters) => file.getAllAsync(sql, parameters);
}
