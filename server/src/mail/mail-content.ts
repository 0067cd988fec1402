import escapeHtml from 'escape-html';

export const INLINE_IMAGE_CID = 'image@lapel';

interface MailDetail {
  label: string;
  /** A detail whose value is null or empty is omitted. */
  value: string | null;
}

interface InlineImage {
  filename: string;
  content: Buffer;
  altText: string;
}

/** The body of a message. Every string is plain text; `renderHtml` escapes it. */
export interface MailContent {
  heading: string;
  introduction: string;
  image?: InlineImage;
  details: MailDetail[];
}

export function renderText({ heading, introduction, details }: MailContent): string {
  const lines = details.flatMap(({ label, value }) => (value ? [`${label}: ${value}`] : []));
  return [heading, '', introduction, '', ...lines, ''].join('\n');
}

/** Styles are inline because many mail clients discard style sheets. */
export function renderHtml({ heading, introduction, image, details }: MailContent): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(heading)}</title>
</head>
<body>
<div style="max-width:480px;margin:0 auto;padding:24px;font:16px/1.5 Helvetica,Arial,sans-serif">
<h1 style="margin:0;font:bold 24px/1.3 Georgia,serif">${escapeHtml(heading)}</h1>
<p>${escapeHtml(introduction)}</p>
${image ? renderImage(image) : ''}
<table style="width:100%;border-collapse:collapse">${details.map(renderDetailRow).join('')}</table>
</div>
</body>
</html>`;
}

function renderImage({ altText }: InlineImage): string {
  return `<p><img src="cid:${INLINE_IMAGE_CID}" alt="${escapeHtml(altText)}" style="max-width:100%"></p>`;
}

function renderDetailRow({ label, value }: MailDetail): string {
  if (!value) {
    return '';
  }
  return `
<tr style="border-top:1px solid #ddd">
<th scope="row" style="padding:8px 16px 8px 0;text-align:left;font-weight:normal;color:#595959">${escapeHtml(label)}</th>
<td style="padding:8px 0;text-align:right">${escapeHtml(value)}</td>
</tr>`;
}
