import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { smtpMailer } from '@tam/server/platform/mail';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on loopback that wants a password, and the product's own mailer pointed at it. */
export async function startSmtp() {
  const inbox: { to: string; from: string; code: string | undefined }[] = [];
  const state = { refusing: false };
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    async onData(stream, { envelope }, done) {
      const code = /^\d{8}$/m.exec(await text(stream))?.[0];
      if (state.refusing) return done(Object.assign(new Error('Try later'), { responseCode: 451 }));
      inbox.push({ to: envelope.rcptTo[0].address, from: envelope.mailFrom.address, code });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const mail = smtpMailer({
    SMTP_URL: `smtp://bakery:p%40ss@127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'Mill Street Bakery <office@example.com>',
  });
  return Object.assign(state, { inbox, mail, stop: () => new Promise<void>((done) => smtp.close(done)) });
}
