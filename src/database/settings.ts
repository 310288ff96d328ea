import { settingsSchema, type Settings } from '../types/settings';
import type { SqlExecutor } from '../types/sql';

export async function selectSettings(sql: SqlExecutor): Promise<Settings> {
  const rows = await sql.selectAll<{ name: string; valueJson: string }>(
    'SELECT name, value_json AS valueJson FROM settings',
  );
  return settingsSchema.parse(
    Object.fromEntries(rows.map(row => [row.name, JSON.parse(row.valueJson)])),
  );
}

export function upsertSetting<Name extends keyof Settings>(
  sql: SqlExecutor,
  name: Name,
  value: Settings[Name],
): Promise<void> {
  return sql.execute('REPLACE INTO settings (name, value_json) VALUES (?, ?)', [
    name,
    JSON.stringify(value),
  ]);
}
