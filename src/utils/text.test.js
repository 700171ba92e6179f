import { foldText } from './text';

const finds = (text, query) => foldText(text).includes(foldText(query));

test.each([
  ['Søren Đặng', 'soren dang'],
  ['STRAẞE', 'strasse'],
  ['İstanbul ılık', 'istanbul ilik'],
  ['l’été', "l'ete"],
  ['ΟΔΟΣ', 'οδός'],
  ['ΟΔΟΣΤΡΩΜΑ', 'οδος'],
  ['cafe\u0301', 'café'],
  ['ёлка', 'елка'],
  ['مُحَمَّد', 'محمد'],
  ['إسلام آمنة', 'اسلام امنه'],
  ['کتاب علی', 'كتاب علي'],
  ['محـــمد', 'محمد'],
  ['٤٥ २०२७ ๙', '45 2027 9'],
  ['Plan\u200bung\u2060', 'planung'],
  ['ＡＢＣ ｶﾞ', 'abc ガ'],
])('"%s" is found by "%s"', (text, query) => expect(finds(text, query)).toBe(true));

test.each([
  ['かぎ', 'かき'],
  ['がっこう', 'か'],
  ['한국', '하'],
  ['कुल', 'कल'],
  ['мой', 'мои'],
])('"%s" is not found by "%s"', (text, query) => expect(finds(text, query)).toBe(false));

test('a pile of marks is cut short, and the words around it are found', () => {
  const folded = foldText(`before a${'\u094d\u3099'.repeat(1000)} after`);
  expect(folded).toMatch(/^before a.{0,31} after$/u);
});
