import { join } from 'node:path';
import { runCommand } from './command';
import { createLog } from './log';
import { smtpMailer } from './mail/smtp';
import { startServer } from './server';
import { readSettings } from './settings';

runCommand(async () => {
  const settings = readSettings(process.env);
  const log = createLog();
  const mailer = smtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const server = await startServer(settings, { log, mailer }, join(__dirname, '../web'));
  log.info({ url: server.url }, 'GateTally is listening');
  if (!server.backend.sms) log.info('No SMS sender is handed in, so phone sign-in is off');

  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, () => {
      log.info({ signal }, 'Stopping');
      runCommand(server.stop);
    });
  }
});
