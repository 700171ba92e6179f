import { compile } from 'html-to-text';

// Plain text has angle brackets too, as in Outlook's "Join<https://…>".
const MARKUP =
  /<br\s*\/?>|<\/(a|b|i|u|p|em|strong|span|div|font|li|ul|ol|h\d|td|table|body|html|html-blob)>/i;
const BRACKETED_ADDRESS = /<(?=(https?|mailto|tel):|[\w.+-]+@)/g;
const OWN_LAYOUT = /<(p|div|table|body)[\s>]/i;

const asLine = (selector) => ({
  selector,
  format: 'block',
  options: { leadingLineBreaks: 1, trailingLineBreaks: 1 },
});

const convert = compile({
  wordwrap: false,
  limits: { maxDepth: 200 },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    { selector: 'img', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: '• ', leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'td', 'th'].map(asLine),
  ],
});

/** A description as plain text, whether or not it was written in HTML. */
export function readableText(text) {
  if (!text.includes('<') || !MARKUP.test(text)) return text;
  const html = text.replace(BRACKETED_ADDRESS, '&lt;');
  // Google mixes tags with line breaks that are meant.
  return convert(OWN_LAYOUT.test(html) ? html : html.replace(/(<br\s*\/?>)?\n/gi, '<br>')).trim();
}
