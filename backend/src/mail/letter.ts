import type { Level } from '@sternlight/domain';
import escapeHtml from 'escape-html';

/** One record in a list, with how it stands. */
interface Entry {
  title: string;
  detail: string;
  status: string;
  level: Level;
}

/** What a mail says, as plain text. It is laid out twice, as text and as HTML. */
export interface Letter {
  subject: string;
  paragraphs: string[];
  entries?: Entry[];
  action: { label: string; url: string };
  /** For typing in on a device that cannot open the link. */
  code?: string;
  footnote: string;
}

const CODE_PROMPT = 'Or enter this code in the app:';

/** A name that holds line breaks must not pass for lines of our own. */
const oneLine = (text: string) => text.replace(/\s+/g, ' ');

export const asText = ({ paragraphs, entries = [], action, code, footnote }: Letter): string =>
  [
    ...paragraphs.map(oneLine),
    ...entries.map(
      ({ title, detail, status }) => `- ${[title, detail, status].map(oneLine).join('\n  ')}`,
    ),
    `${action.label}:\n${action.url}`,
    ...(code ? [`${CODE_PROMPT}\n${code}`] : []),
    footnote,
  ].join('\n\n');

/** Mail clients drop style sheets, so each element carries its own style. */
const STYLE = {
  page: 'margin:0;padding:24px 12px;background:#F5F3FF;color:#111827;font:16px/1.5 Inter,-apple-system,Segoe UI,Roboto,Arial,sans-serif',
  card: 'max-width:440px;margin:0 auto;padding:28px;background:#FFFFFF;border:1px solid #E8EAF5;border-radius:16px;overflow-wrap:anywhere',
  wordmark: 'margin:0;font-size:18px;font-weight:800',
  heading: 'margin:20px 0 12px;font-size:22px;line-height:1.3',
  button:
    'display:block;margin:24px 0;padding:14px;border-radius:12px;background:#4A3FD8;color:#FFFFFF;font-weight:700;text-align:center;text-decoration:none',
  code: 'margin:0;padding:14px 8px;border-radius:12px;background:#F3EEFF;font:700 22px Menlo,Consolas,monospace;letter-spacing:2px;text-align:center',
  entry: 'padding:12px 0;border-top:1px solid #E8EAF5',
  footnote: 'margin:24px 0 0;font-size:13px;color:#4B5563',
};

const paragraph = (text: string, style = 'margin:0 0 12px') =>
  `<p style="${style}">${escapeHtml(text)}</p>`;

const INKS: Record<Level, string> = { red: '#B91C1C', amber: '#B45309', green: '#4A3FD8' };

const entry = ({ title, detail, status, level }: Entry) =>
  `<div style="${STYLE.entry}">
${paragraph(title, 'margin:0;font-weight:700')}
${paragraph(detail, 'margin:0;font-size:14px;color:#4B5563')}
${paragraph(status, `margin:0;font-size:14px;font-weight:600;color:${INKS[level]}`)}
</div>`;

export const asHtml = ({
  subject,
  paragraphs,
  entries = [],
  action,
  code,
  footnote,
}: Letter): string =>
  `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"></head>
<body style="${STYLE.page}">
<div style="${STYLE.card}">
<p style="${STYLE.wordmark}">Stern<span style="color:#635BFF">light</span></p>
<h1 style="${STYLE.heading}">${escapeHtml(subject)}</h1>
${paragraphs.map((text) => paragraph(text)).join('\n')}
${entries.map(entry).join('\n')}
<a href="${escapeHtml(action.url)}" style="${STYLE.button}">${escapeHtml(action.label)}</a>
${code ? paragraph(CODE_PROMPT) + paragraph(code, STYLE.code) : ''}
${paragraph(footnote, STYLE.footnote)}
</div>
</body>
</html>`;
