import { DEFAULT_BRAND_COLOR } from '@kinlatch/domain/entities/organisation';
import escapeHtml from 'escape-html';
import type { Email } from './mailer';

export interface EmailContent {
  to: string;
  subject: string;
  heading: string;
  body: string;
  /** A sign-in code or PIN, shown large. */
  code?: string;
  qrPng?: Buffer;
  footer: string;
}

const QR_CONTENT_ID = 'qr@kinlatch';

/** Lays out every email. All text is escaped here, so callers pass plain text. */
export function renderEmail({
  to,
  subject,
  heading,
  body,
  code,
  qrPng,
  footer,
}: EmailContent): Email {
  const html = [
    '<div style="background:#F5F7F5;padding:32px 16px;font-family:\'Noto Sans\',Arial,sans-serif;color:#121A15">',
    '<div style="max-width:420px;margin:auto;background:#FFFFFF;border-radius:20px;padding:28px">',
    `<p style="margin:0;font-weight:700;color:${DEFAULT_BRAND_COLOR}">Kinlatch</p>`,
    `<h1 style="font-size:22px;margin:16px 0 8px">${escapeHtml(heading)}</h1>`,
    `<p style="font-size:16px;line-height:22px;margin:0;white-space:pre-line">${escapeHtml(body)}</p>`,
    qrPng
      ? `<p style="text-align:center"><img src="cid:${QR_CONTENT_ID}" width="240" height="240" alt="QR"></p>`
      : '',
    code
      ? `<p style="font-size:36px;font-weight:700;letter-spacing:6px;text-align:center">${escapeHtml(code)}</p>`
      : '',
    `<p style="font-size:13px;color:#56635A;margin:20px 0 0">${escapeHtml(footer)}</p>`,
    '</div></div>',
  ].join('');
  return {
    to,
    subject,
    html,
    text: [heading, body, code, footer].filter(Boolean).join('\n\n'),
    attachments: qrPng ? [{ filename: 'pickup-pass.png', cid: QR_CONTENT_ID, content: qrPng }] : [],
  };
}
