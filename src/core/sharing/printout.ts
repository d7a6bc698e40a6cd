import type { Sheet, SheetLine } from './sheet';

const POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

const STYLE = `
@page { margin: 16mm; }
body { margin: 0; color: #1a1f1a; font: 11pt/1.45 Lora, Georgia, serif; overflow-wrap: anywhere; }
header { display: flex; gap: 8mm; align-items: center; padding-bottom: 5mm; border-bottom: 1.5pt solid #17633a; }
header div { flex: 1; }
header img { width: 58mm; height: 42mm; object-fit: cover; border-radius: 3mm; }
body > img { display: block; max-width: 100%; max-height: 190mm; margin-top: 6mm; }
h1 { margin: 0 0 2mm; font-size: 24pt; line-height: 1.2; }
h2 { margin: 6mm 0 2mm; color: #17633a; font-size: 14pt; }
h3 { margin: 3mm 0 1mm; font-size: 11pt; }
h2, h3 { break-after: avoid; }
p { margin: 0; white-space: pre-wrap; }
.line { display: flex; margin-bottom: 1.2mm; break-inside: avoid; }
.line b { flex: none; min-width: 5mm; color: #17633a; }
.ingredients { columns: 2; column-gap: 8mm; }
.steps .line { margin-bottom: 2.4mm; }
.steps b { min-width: 8mm; }
footer { margin-top: 6mm; color: #435046; font-size: 9pt; }`;

function escaped(text: string): string {
  return text.replace(/[&<>"']/g, sign => `&#${sign.charCodeAt(0)};`);
}

function element(name: string, text: string | null): string {
  return text ? `<${name}>${escaped(text)}</${name}>` : '';
}

function lineHtml({ marker, text }: SheetLine): string {
  return marker
    ? `<div class="line">${element('b', marker)}${element('p', text)}</div>`
    : element('h3', text);
}

/** A whole page that loads nothing and runs nothing. */
export function sheetAsHtml({ title, facts, lists, notes, sourceUrl, photoUri }: Sheet): string {
  const photo = photoUri ? `<img alt="" src="${escaped(photoUri)}">` : '';
  // Without lines, the picture is the recipe, as with a handwritten card.
  const [thumbnail, picture] = lists.length > 0 ? [photo, ''] : ['', photo];
  return [
    '<!doctype html><html><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${POLICY}">`,
    `${element('title', title)}<style>${STYLE}</style></head><body>`,
    `<header><div>${element('h1', title)}${element('p', facts)}</div>${thumbnail}</header>${picture}`,
    ...lists.map(
      list =>
        `${element('h2', list.title)}<div class="${list.kind}">${list.lines.map(lineHtml).join('')}</div>`,
    ),
    notes ? element('h2', notes.title) + element('p', notes.text) : '',
    `${element('footer', sourceUrl)}</body></html>`,
  ].join('\n');
}
