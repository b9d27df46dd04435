import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. While `refusing`, it rejects each message and quotes it back. */
export async function openSmtpServer() {
  const state = { received: [], refusing: false };
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'mail p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    async onData(stream, { envelope }, done) {
      const { from, subject, text, html } = await simpleParser(stream);
      const to = envelope.rcptTo.map(({ address }) => address);
      state.received.push({ from: from.value[0], to, subject, text, html });
      done(state.refusing ? new Error(`Refused: ${text.split('\n')[0]}`) : null);
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(state, {
    url: `smtp://yard:mail%20p%40ss@127.0.0.1:${server.server.address().port}`,
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  });
}
