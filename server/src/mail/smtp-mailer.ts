import { createTransport, type Transporter } from 'nodemailer';
import { Mailer, type MailMessage } from './mailer.js';

export class SmtpMailer extends Mailer {
  private readonly transport: Transporter;

  constructor(smtpUrl: string, senderAddress: string) {
    super();
    this.transport = createTransport(smtpUrl, { from: senderAddress });
  }

  async sendMail(message: MailMessage): Promise<void> {
    await this.transport.sendMail(message);
  }
}
