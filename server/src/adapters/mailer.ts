export interface MailAttachment {
  filename: string;
  content: Buffer;
  contentType: string;
  /** Embeds the attachment where the HTML refers to `cid:<cid>`. */
  cid?: string;
}

export interface Mail {
  senderName: string;
  to: string;
  subject: string;
  html: string;
  text: string;
  attachments?: MailAttachment[];
  messageId?: string;
  /** Message id that the mails of one thread have in common. */
  references?: string;
}

export interface Mailer {
  /** Resolves when the mail server has accepted `mail`. */
  send(mail: Mail): Promise<void>;
}
