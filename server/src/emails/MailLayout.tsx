// Mail clients support only tables and inline styles reliably.
import type { FC } from 'hono/jsx';
import { DARK_BACKGROUND_COLOR } from '../domain/branding.ts';
import type { Company } from '../features/company/schemas.ts';
import type { MailContent } from './mailContent.ts';

export const LOGO_CID = 'logo@nightround';

export function getPhotoCid(index: number): string {
  return `photo-${index + 1}@nightround`;
}

const FONT =
  "font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const styles = {
  page: 'margin:0;padding:24px 12px;background:#F4F5F7',
  frame: `${FONT};max-width:600px;margin:0 auto;color:#111827;font-size:16px;line-height:1.5;word-break:break-word`,
  header: `padding:20px 28px;border-radius:16px 16px 0 0;background:${DARK_BACKGROUND_COLOR};color:#F2F5F8;font-size:20px;font-weight:700`,
  logo: 'margin-right:12px;border-radius:8px;vertical-align:middle',
  body: 'padding:28px;border:1px solid #E3E7EC;border-top:0;border-radius:0 0 16px 16px;background:#FFFFFF',
  heading: 'margin:0;font-size:24px;line-height:1.25',
  subheading: 'margin:4px 0 0;color:#556070',
  warning:
    'margin:20px 0 0;padding:12px 16px;border-radius:12px;background:#FEF3F2;color:#B42318;font-weight:600',
  paragraph: 'margin:16px 0 0;white-space:pre-line',
  photos: 'margin-top:12px',
  photo:
    'max-width:46%;margin:8px 8px 0 0;border-radius:12px;vertical-align:top',
  details: 'margin-top:20px;font-size:15px',
  detailLabel:
    'padding:10px 16px 10px 0;border-top:1px solid #E3E7EC;color:#556070;word-break:normal',
  detailValue:
    'padding:10px 0;border-top:1px solid #E3E7EC;font-weight:600;text-align:right',
  buttonCell: 'border-radius:12px;mso-padding-alt:14px 28px',
  buttonLink: `display:block;padding:14px 28px;color:${DARK_BACKGROUND_COLOR};font-weight:700;text-decoration:none`,
  footer: 'padding:16px 28px;color:#556070;font-size:13px;text-align:center',
};
const tableAttributes = {
  role: 'presentation',
  cellpadding: 0,
  cellspacing: 0,
};

interface MailLayoutProps {
  company: Company;
  content: MailContent;
}

const MailBody: FC<MailLayoutProps> = ({ company, content }) => (
  <>
    <h1 style={styles.heading}>{content.heading}</h1>
    {content.subheading && (
      <p style={styles.subheading}>{content.subheading}</p>
    )}
    {content.warning && <p style={styles.warning}>{content.warning}</p>}
    {content.paragraphs?.map(text => (
      <p style={styles.paragraph}>{text}</p>
    ))}
    {content.photos && (
      <div style={styles.photos}>
        {content.photos.map(({ caption }, index) => (
          <img
            src={`cid:${getPhotoCid(index)}`}
            alt={caption}
            width={170}
            style={styles.photo}
          />
        ))}
      </div>
    )}
    {content.details && (
      <table {...tableAttributes} width="100%" style={styles.details}>
        {content.details.map(({ label, value }) => (
          <tr>
            <td style={styles.detailLabel}>{label}</td>
            <td style={styles.detailValue}>{value}</td>
          </tr>
        ))}
      </table>
    )}
    <table {...tableAttributes} style="margin-top:24px">
      <tr>
        <td style={`${styles.buttonCell};background:${company.primaryColor}`}>
          <a
            href={content.button.url}
            target="_blank"
            style={styles.buttonLink}
          >
            {content.button.label}
          </a>
        </td>
      </tr>
    </table>
  </>
);

export const MailLayout: FC<MailLayoutProps & { hasLogo: boolean }> = ({
  company,
  content,
  hasLogo,
}) => (
  <html lang={content.language ?? 'en'}>
    <head>
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta name="color-scheme" content="light" />
      <title>{content.heading}</title>
    </head>
    <body style={styles.page}>
      {/* Inboxes show the first text of a mail beside its subject. */}
      <div style="display:none">
        {content.heading}. {content.subheading}
      </div>
      <table {...tableAttributes} width="100%" style={styles.frame}>
        <tr>
          <td
            style={`${styles.header};border-bottom:4px solid ${company.primaryColor}`}
          >
            {hasLogo && (
              <img
                src={`cid:${LOGO_CID}`}
                alt=""
                height={40}
                style={styles.logo}
              />
            )}
            <span style="vertical-align:middle">{company.name}</span>
          </td>
        </tr>
        <tr>
          <td style={styles.body}>
            <MailBody company={company} content={content} />
          </td>
        </tr>
        <tr>
          <td style={styles.footer}>{content.footnote}</td>
        </tr>
      </table>
    </body>
  </html>
);
