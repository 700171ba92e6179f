import { compile } from 'html-to-text';

// Plain text has angle brackets too, as in Outlook's "Join<https://…>".
const MARKUP =
  /<br\s*\/?>|<\/(a|b|i|u|p|em|strong|span|div|font|li|ul|ol|h\d|td|table|body|html|html-blob)>/i;

const convert = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
  ],
});

export const readableText = (text) =>
  text.includes('<') && MARKUP.test(text) ? convert(text) : text;
