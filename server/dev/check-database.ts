import { runCommand } from '../src/bin/run-command.js';
import { checkDatabaseConnection, getDatabaseUrl } from './databases.js';

await runCommand(() => checkDatabaseConnection(getDatabaseUrl()));
