import { Tokenizer } from 'htmlparser2';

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

// Not the library's Parser, whose list of open tags makes its time quadratic where many stay open.
function scan(html, { onOpen, onText, onClose }) {
  let [tag, attribute, href] = ['', '', ''];
  const nameAt = (from, to) => html.slice(from, to).toLowerCase();
  const addToAttribute = (text) => attribute === 'href' && (href += text);
  const ignore = () => {};
  const tokenizer = new Tokenizer(
    {},
    {
      onopentagname: (from, to) => ([tag, href] = [nameAt(from, to), '']),
      onattribname: (from, to) => (attribute = nameAt(from, to)),
      onattribdata: (from, to) => addToAttribute(html.slice(from, to)),
      onattribentity: (code) => addToAttribute(String.fromCodePoint(code)),
      onopentagend: () => onOpen(tag, href),
      onselfclosingtag: () => onOpen(tag, href),
      onclosetag: (from, to) => onClose(nameAt(from, to)),
      ontext: (from, to) => onText(html.slice(from, to)),
      ontextentity: (code) => onText(String.fromCodePoint(code)),
      onattribend: ignore,
      oncdata: ignore,
      oncomment: ignore,
      ondeclaration: ignore,
      onprocessinginstruction: ignore,
      onend: ignore,
    },
  );
  tokenizer.write(html);
  tokenizer.end();
}

function htmlToLines(html) {
  const lines = [];
  const listCounts = [];
  let [marker, line, link, isUnseen, isInParagraph] = ['', '', null, false, false];

  function endLine({ evenIfEmpty }) {
    const words = line.replace(/\s+/g, ' ').trim();
    line = '';
    if (!words && !(evenIfEmpty && lines.at(-1))) return;
    lines.push(words && marker + words);
    if (words) marker = '';
  }

  function endLink() {
    if (link && !link.words.endsWith(link.address)) line += ` (${link.address})`;
    link = null;
  }

  function onOpen(name, href) {
    if (isInParagraph && BLOCKS.has(name)) onClose('p');
    if (name === 'br' || BLOCKS.has(name)) endLine({ evenIfEmpty: name === 'br' });
    isUnseen = UNSEEN.has(name);
    if (name === 'a') endLink();
    if (name === 'a' && /^(https?|mailto|tel):/i.test(href))
      link = { address: destinationOf(href).replace(/^(mailto|tel):/i, ''), words: '' };
    else if (name === 'p') isInParagraph = true;
    else if (name === 'ul' || name === 'ol') listCounts.push(name === 'ol' ? 1 : 0);
    else if (name === 'li')
      marker = listCounts.at(-1) ? `${listCounts[listCounts.length - 1]++}. ` : '• ';
  }

  function onText(text) {
    if (!isUnseen) line += text;
    if (link) link.words += text;
  }

  function onClose(name) {
    isUnseen = false;
    if (name === 'a') endLink();
    else if (name === 'br' || BLOCKS.has(name)) endLine({ evenIfEmpty: name === 'br' });
    if (name === 'p') isInParagraph = false;
    if (name === 'ul' || name === 'ol') listCounts.pop();
    else if (name === 'p' && listCounts.length === 0) endLine({ evenIfEmpty: true });
  }

  scan(html, { onOpen, onText, onClose });
  endLink();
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
