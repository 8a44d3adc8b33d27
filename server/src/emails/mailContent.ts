import type { Mail } from '../adapters/mailer.ts';
import type { Language } from '../domain/languages.ts';

/** Plain text, in display order. Both the HTML and the text part are rendered from it. */
export interface MailContent extends Pick<
  Mail,
  'to' | 'subject' | 'attachments' | 'messageId' | 'references'
> {
  /** Defaults to English. */
  language?: Language;
  heading: string;
  subheading?: string;
  /** Highlighted above the paragraphs. */
  warning?: string;
  paragraphs?: string[];
  /** JPEG thumbnails, embedded in the mail. */
  photos?: { content: Buffer; caption: string }[];
  details?: { label: string; value: string }[];
  button: { label: string; url: string };
  /** Explains why the recipient receives the mail. */
  footnote: string;
}
