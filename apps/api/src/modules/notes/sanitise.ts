import { splitFormulas } from '@notebook/domain';
import sanitizeHtml from 'sanitize-html';

/** What the app's reader draws. Any other tag is dropped and its text kept. */
const OPTIONS: sanitizeHtml.IOptions = {
  allowedTags: [
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'p', 'div', 'blockquote', 'br', 'hr', 'ul', 'ol', 'li'],
    ...['table', 'caption', 'thead', 'tbody', 'tfoot', 'tr', 'th', 'td', 'figure', 'figcaption', 'img'],
    ...['strong', 'em', 'u', 's', 'mark', 'sub', 'sup'],
  ],
  allowedAttributes: { img: ['src', 'alt'], ol: ['start'], th: ['colspan', 'rowspan'], td: ['colspan', 'rowspan'] },
  allowedSchemes: ['https', 'data'],
  transformTags: { b: 'strong', i: 'em', del: 's', section: 'div', article: 'div' },
  nonTextTags: ['script', 'style', 'textarea', 'option', 'noscript', 'title'],
  exclusiveFilter: ({ tag, attribs }) =>
    tag === 'img' && !/^(https:\/\/|data:image\/(png|jpeg|webp);base64,)/.test(attribs.src ?? ''),
};

export function sanitiseNote(html: string): string {
  // Editors write `$a<b$` as LaTeX has it, which HTML would take for the start of a tag.
  const escaped = splitFormulas(html).map(({ source, tex }) =>
    tex === null || tex.includes('</') ? source : source.replaceAll('<', '&lt;'),
  );
  return sanitizeHtml(escaped.join(''), OPTIONS);
}
