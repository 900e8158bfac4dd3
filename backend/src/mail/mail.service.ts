import { Injectable, Logger } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { ApiError } from '../core/errors.ts';
import { InjectSettings, type Settings } from '../core/settings.ts';
import { asHtml, asText, type Letter } from './letter.ts';

/** Someone is waiting for the reply, and nodemailer by itself would wait for minutes. */
const PATIENCE = { connectionTimeout: 8000, greetingTimeout: 8000, socketTimeout: 15_000 };

@Injectable()
export class MailService {
  private readonly log = new Logger(MailService.name);
  private readonly transport?: Transporter;
  private readonly sender: string;

  constructor(@InjectSettings() { SMTP_URL, MAIL_FROM, PUBLIC_URL }: Settings) {
    const host = PUBLIC_URL ? new URL(PUBLIC_URL).hostname : 'localhost';
    this.sender = MAIL_FROM ?? `Sternlight <no-reply@${host}>`;
    if (SMTP_URL) this.transport = createTransport({ url: SMTP_URL, ...PATIENCE });
  }

  get isSetUp(): boolean {
    return this.transport !== undefined;
  }

  /** Resolves to whether the SMTP server took the mail. Why it did not goes to the log. */
  async trySend(address: string, letter: Letter): Promise<boolean> {
    if (!this.transport) return false;
    try {
      await this.transport.sendMail({
        from: this.sender,
        to: { name: '', address },
        subject: letter.subject,
        text: asText(letter),
        html: asHtml(letter),
      });
      return true;
    } catch (error) {
      this.log.warn(`A mail was not sent. Check SMTP_URL and MAIL_FROM. ${String(error)}`);
      return false;
    }
  }

  /** For a mail without which the request has failed. */
  async send(address: string, letter: Letter): Promise<void> {
    if (!(await this.trySend(address, letter))) throw new ApiError('mail_failed');
  }
}
