import { Parser } from 'htmlparser2';

// Plain text has angle brackets too, as in Outlook's "Join<https://…>".
const MARKUP =
  /<br\s*\/?>|<\/(a|b|i|u|p|em|strong|span|div|font|li|ul|ol|h\d|td|table|body|html|html-blob)>/i;
const BRACKETED_ADDRESS = /<(?=(https?|mailto|tel):|[\w.+-]+@)/g;
const OWN_LAYOUT = /^<(!doctype|html|head|style|body|p|div|table)[\s>]/i;

const BLOCKS = new Set('p div ul ol li dt dd td th h1 h2 h3 h4 h5 h6 hr pre blockquote'.split(' '));
const UNSEEN = new Set(['script', 'style', 'title']);

// Google sends each link through an address of its own.
const destinationOf = (href) =>
  (href.startsWith('https://www.google.com/url?') && new URL(href).searchParams.get('q')) || href;

function htmlToLines(html) {
  const lines = [];
  const listCounts = [];
  let [marker, line, link, isUnseen] = ['', '', '', false];

  function endLine({ evenIfEmpty }) {
    const words = line.replace(/\s+/g, ' ').trim();
    line = '';
    if (!words && !(evenIfEmpty && lines.at(-1))) return;
    lines.push(words && marker + words);
    if (words) marker = '';
  }

  const parser = new Parser({
    onopentag(name, { href = '' }) {
      if (name === 'br' || BLOCKS.has(name)) endLine({ evenIfEmpty: name === 'br' });
      isUnseen = UNSEEN.has(name);
      if (name === 'a' && /^(https?|mailto|tel):/i.test(href))
        link = destinationOf(href).replace(/^(mailto|tel):/i, '');
      else if (name === 'ul' || name === 'ol') listCounts.push(name === 'ol' ? 1 : 0);
      else if (name === 'li')
        marker = listCounts.at(-1) ? `${listCounts[listCounts.length - 1]++}. ` : '• ';
    },
    ontext(text) {
      if (!isUnseen) line += text;
    },
    onclosetag(name) {
      isUnseen = false;
      if (name === 'a') [line, link] = [line.endsWith(link) ? line : `${line} (${link})`, ''];
      else if (BLOCKS.has(name)) endLine({ evenIfEmpty: false });
      if (name === 'ul' || name === 'ol') listCounts.pop();
      else if (name === 'p' && listCounts.length === 0) endLine({ evenIfEmpty: true });
    },
  });
  parser.end(html);
  endLine({ evenIfEmpty: false });
  return lines;
}

/** A description as plain text, whether or not it was written in HTML. Links keep their addresses. */
export function readableText(text) {
  if (!text.includes('<') || !MARKUP.test(text)) return text;
  const html = text.replace(BRACKETED_ADDRESS, '&lt;');
  // Google mixes tags with line breaks that are meant.
  const lines = htmlToLines(
    OWN_LAYOUT.test(html) ? html : html.replace(/(<br\s*\/?>)?\n/gi, '<br>'),
  );
  return lines.join('\n').trim();
}
