import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { FakeSmtpServer } from '../../dev/tools/fakeSmtpServer.ts';
import { createSmtpMailer } from '../../src/adapters/smtpMailer.ts';
import { getSingleRow } from '../../src/database/sqlHelpers.ts';
import { sendBrandedMail } from '../../src/emails/brandedMail.tsx';
import type { MailContent } from '../../src/emails/mailContent.ts';
import { createCompany } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** Sends over SMTP and returns the mail as its recipient parses it. */
async function deliverMail(
  content: Partial<MailContent> = {},
  companyValues?: Parameters<typeof createCompany>[1],
) {
  const smtpServer = new FakeSmtpServer();
  const smtpUrl = `smtp://127.0.0.1:${await smtpServer.start(0)}`;
  onTestFinished(() => smtpServer.stop());
  const mailer = createSmtpMailer({ ...server.config, smtpUrl });
  const company = await createCompany(server, companyValues);
  await sendBrandedMail({ ...server, mailer }, company.id, {
    to: 'morgan@example.com',
    subject: 'Welcome',
    heading: 'Join Summit Valet',
    button: { label: 'Accept', url: 'https://example.com/accept' },
    footnote: 'You were invited.',
    ...content,
  });
  return getSingleRow(smtpServer.mails).message;
}

describe('sendBrandedMail', () => {
  it("uses the company's name and primary color", async () => {
    const mail = await deliverMail({}, { primaryColor: '#3DD68C' });

    expect(mail.from?.value[0]?.name).toBe('Summit Valet');
    expect(mail.html).toContain('background:#3DD68C');
  });

  it('embeds the logo', async () => {
    const logoId = randomUUID();
    await server.mediaStore.put(`logos/${logoId}.png`, Buffer.from('logo'));

    const mail = await deliverMail({}, { logoId });

    expect(mail.html).toContain(`data:image/png;base64,${btoa('logo')}`);
  });

  it('repeats the details and the link in the text part', async () => {
    const mail = await deliverMail({
      details: [{ label: 'Unit', value: '421' }],
    });

    expect(mail.text).toContain(
      'Unit: 421\n\nAccept: https://example.com/accept',
    );
  });

  it('keeps a subject with a line break on one header line', async () => {
    const mail = await deliverMail({ subject: 'Alder\r\nBcc: x@example.com' });

    expect(mail.subject).toBe('Alder Bcc: x@example.com');
  });
});
