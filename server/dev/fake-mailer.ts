import { Mailer, type MailMessage } from '../src/mail/mailer.js';

/** Keeps messages in memory in place of sending them. */
export class FakeMailer extends Mailer {
  readonly messages: MailMessage[] = [];

  constructor(private readonly onMessage?: (message: MailMessage) => void) {
    super();
  }

  async sendMail(message: MailMessage): Promise<void> {
    this.messages.push(message);
    this.onMessage?.(message);
  }

  findLatestResetCode(email: string): string | undefined {
    return this.messages.findLast((message) => message.to === email)?.text.match(/\b\d{6}\b/)?.[0];
  }
}
