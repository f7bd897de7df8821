export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments: { filename: string; cid: string; content: Buffer }[];
}

export interface Mailer {
  send: (email: Email) => Promise<void>;
}
