import type { ClientBase } from 'pg';
import Postgrator from 'postgrator';
import { packagePath } from '../paths';
import { StartError } from '../startError';

/** Runs inside a transaction. The lock makes servers that start together take turns. */
export async function migrate(client: ClientBase): Promise<void> {
  await client.query(`select pg_advisory_xact_lock(hashtext('city-events migrations'))`);
  const migrations = new Postgrator({
    driver: 'pg',
    currentSchema: 'public',
    schemaTable: 'schema_version',
    migrationPattern: `${packagePath('server/migrations')}/*.sql`,
    newline: 'LF',
    execQuery: (text) => client.query(text),
  });

  if ((await migrations.getDatabaseVersion()) > (await migrations.getMaxVersion())) {
    throw new StartError('A newer release of City Events wrote this database. Start that release.');
  }
  await migrations.migrate();
}
