import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  to: string[];
  from: string;
  subject: string;
  text: string;
  html: string;
  /** The first link, its `token`, and the code to type. Empty where the mail has none. */
  link: string;
  token: string;
  code: string;
}

export type MailCatcher = Awaited<ReturnType<typeof startMailCatcher>>;

/** A real SMTP server on a free port that keeps what it is sent. */
export async function startMailCatcher() {
  const all: CaughtMail[] = [];
  const read = new Set<CaughtMail>();
  const arrivals = new EventTarget();
  let refusing = false;

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: (_, __, done) => done(refusing ? new Error('Out of service') : null),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ from, subject = '', text = '', html }) => {
        const link = /^https?:\/\/\S+$/m.exec(text)?.[0] ?? '';
        all.push({
          to: envelope.rcptTo.map(({ address }) => address),
          from: from?.text ?? '',
          subject,
          text,
          html: html || '',
          link,
          token: (link && new URL(link).searchParams.get('token')) ?? '',
          code: /^[0-9A-Z]{4}([ -][0-9A-Z]{4})+$/m.exec(text)?.[0] ?? '',
        });
        arrivals.dispatchEvent(new Event('mail'));
        done();
      }, done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    all,
    /** Waits for the oldest unread mail to this address whose subject matches. */
    async next(to: string, subject = /./): Promise<CaughtMail> {
      const signal = AbortSignal.timeout(20_000);
      for (;;) {
        const mail = all.find((m) => !read.has(m) && m.to.includes(to) && subject.test(m.subject));
        if (mail) {
          read.add(mail);
          return mail;
        }
        await once(arrivals, 'mail', { signal });
      }
    },
    /** Turns every mail away, until called with `false`. */
    refuse(on = true) {
      refusing = on;
    },
    close: () => new Promise<void>((done) => smtp.close(done)),
  };
}
