import { join } from 'node:path';
import { setTimeout } from 'node:timers';
import { runCommand } from './command';
import { createLog } from './log';
import { smtpMailer } from './mail/smtp';
import { startServer } from './server';
import { readSettings } from './settings';

/** A stop cannot finish while the database is silent, and nothing is lost by not waiting for it. */
const STOP_DEADLINE = 20_000;

runCommand(async () => {
  const settings = readSettings(process.env);
  const log = createLog();
  const abort = (err: Error): never => {
    log.fatal({ err }, 'GateTally cannot go on');
    process.exit(1);
  };
  process.on('uncaughtException', abort);

  const mailer = smtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const server = await startServer(settings, { log, mailer }, join(__dirname, '../web'));
  const signalled = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  log.info({ url: server.url }, 'GateTally is listening');
  if (!server.backend.sms) log.info('No SMS sender is handed in, so phone sign-in is off');

  log.info({ signal: await signalled }, 'Stopping');
  setTimeout(abort, STOP_DEADLINE, new Error('The stop took too long')).unref();
  await server.stop();
  log.info('Stopped');
});
