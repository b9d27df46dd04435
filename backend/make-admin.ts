import { fieldValue, readEmail, toInstant } from '@/domain';
import { runCommand } from './command';
import { connectDatabase } from './db/connect';
import { migrateDatabase } from './db/migrate';
import { readCommandSettings, yardOf } from './settings';
import { appointAdmin } from './users/roles';

runCommand(async () => {
  const typed = process.argv[2];
  if (!typed) throw new Error('Usage: npm run make-admin -- EMAIL');
  const email = fieldValue('email', readEmail(typed));
  const settings = readCommandSettings(process.env);

  const db = connectDatabase(settings.DATABASE_URL, ({ message }) => console.error(message));
  await migrateDatabase(db);
  await appointAdmin({ db, yard: yardOf(settings), now: () => toInstant(Date.now()) }, email);
  await db.$client.end();
  console.log(`${email} is the admin. To set a password, choose "Forgot password" on Sign in.`);
});
