import type { Email, Mailer } from '../../functions/src/mail/mailer';

/** Records emails in memory. Set `isFailing` to simulate an SMTP failure. */
export class FakeMailer implements Mailer {
  emails: Email[] = [];
  isFailing = false;

  async send(email: Email): Promise<void> {
    if (this.isFailing) {
      throw new Error('FakeMailer.isFailing is true');
    }
    this.emails.push(email);
  }

  listEmailsTo(address: string): Email[] {
    return this.emails.filter(({ to }) => to === address);
  }

  /** The six-digit code or PIN in the latest email to `address`. */
  getLatestCode(address: string): string {
    const code = this.listEmailsTo(address)
      .at(-1)
      ?.text.match(/^\d{6}$/m)?.[0];
    if (code === undefined) {
      throw new Error(`no email with a code was sent to ${address}`);
    }
    return code;
  }
}
