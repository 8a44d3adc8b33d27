import type { Mail, Mailer } from '../src/adapters/mailer.ts';

export class FakeMailer implements Mailer {
  readonly sentMails: Mail[] = [];
  isAvailable = true;

  async send(mail: Mail): Promise<void> {
    if (!this.isAvailable) {
      throw new Error('FakeMailer.isAvailable is false');
    }
    this.sentMails.push(mail);
  }
}
