import { html } from 'hono/html';
import type { MailAttachment } from '../adapters/mailer.ts';
import type { Dependencies } from '../dependencies.ts';
import { getCompany, readCompanyLogo } from '../features/company/service.ts';
import type { MailContent } from './mailContent.ts';
import { getPhotoCid, LOGO_CID, MailLayout } from './MailLayout.tsx';

function renderText(content: MailContent): string {
  const { paragraphs = [], details = [], button } = content;
  return [
    content.heading,
    content.subheading,
    content.warning,
    ...paragraphs,
    details.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    `${button.label}: ${button.url}`,
    content.footnote,
  ]
    .filter(Boolean)
    .join('\n\n');
}

function buildEmbeddedImages(
  { photos = [] }: MailContent,
  logo: Buffer | null,
): MailAttachment[] {
  const images: MailAttachment[] = photos.map(({ content }, index) => ({
    filename: `photo-${index + 1}.jpg`,
    contentType: 'image/jpeg',
    cid: getPhotoCid(index),
    content,
  }));
  if (logo) {
    images.push({
      filename: 'logo.png',
      contentType: 'image/png',
      cid: LOGO_CID,
      content: logo,
    });
  }
  return images;
}

/** Sends `content` as HTML and text, with the company's name, logo and color. */
export async function sendBrandedMail(
  dependencies: Dependencies,
  companyId: string,
  content: MailContent,
): Promise<void> {
  const company = await getCompany(dependencies, companyId);
  const logo = await readCompanyLogo(dependencies, companyId);
  const layout = (
    <MailLayout company={company} content={content} hasLogo={logo !== null} />
  );
  await dependencies.mailer.send({
    senderName: company.name,
    to: content.to,
    subject: content.subject.replace(/\s+/g, ' '),
    messageId: content.messageId,
    references: content.references,
    html: String(await html`<!doctype html>${layout}`),
    text: renderText(content),
    attachments: [
      ...buildEmbeddedImages(content, logo),
      ...(content.attachments ?? []),
    ],
  });
}
