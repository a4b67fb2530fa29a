import { MIGRATIONS } from './migrations';

/**
 * Applies the outstanding migrations, each in one transaction.
 * @param {import('../services/types').Database} database
 */
export async function migrateDatabase(database, migrations = MIGRATIONS) {
  const [{ user_version: schemaVersion }] = await database.query('PRAGMA user_version');
  if (schemaVersion > migrations.length) {
    const message = `schemaVersion ${schemaVersion} exceeds the supported ${migrations.length}`;
    throw Object.assign(new Error(message), { code: 'database_too_new' });
  }

  for (let version = schemaVersion; version < migrations.length; version++) {
    const statements = [...migrations[version], `PRAGMA user_version = ${version + 1}`];
    await database.executeBatch(statements.map(sql => [sql]));
  }
}
