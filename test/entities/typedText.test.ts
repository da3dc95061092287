import { nameKey, searchKey } from '../../src/entities/typedText';

it.each([
  ['Florist', 'FLORIST'],
  ['Venue crew', ' venue   Crew '],
  ['Café', 'CAFE\u0301'],
  ['Straße', 'STRASSE'],
  ['Straße', 'STRAẞE'],
  ['Işık', 'IŞIK'],
  ['çiçekçi', 'ÇİÇEKÇİ'],
  ['ήχος', 'ΉΧΟΣ'],
  ['Цветы', 'цветы'],
  ['DJ', 'ｄｊ'],
  ['バンド', 'ﾊﾞﾝﾄﾞ'],
  ["Baker's", 'Baker’s'],
  ['"The Band"', '“The Band”'],
  ['"Die Band"', '„Die Band“'],
  ["'Die Band'", '‚Die Band‘'],
  ['"Цветы"', '«Цветы»'],
  ['Flowers ❤', 'Flowers ❤️'],
  ['Bar', '\u200eBar\u200b'],
])('%j and %j are one name', (one, other) => {
  expect(nameKey(one)).toBe(nameKey(other));
});

it.each([
  ['Rose', 'Rosé'],
  ['Crew 1', 'Crew 11'],
  ['AV', 'A V'],
  ['パン', 'バン'],
  ['🎺', '🎸'],
])('%j and %j are two names', (one, other) => {
  expect(nameKey(one)).not.toBe(nameKey(other));
});

it.each([
  ['creme brulee', 'Crème Brûlée'],
  ['CRÈME', 'creme'],
  ['smorrebrod', 'Smørrebrød'],
  ['stoly', 'Stoły'],
  ['oeuvre', 'Hors d’œuvre'],
  ["d'o", 'Hors d’œuvre'],
  ['dam cuoi', 'Đám cưới'],
  ['isik', 'Işık'],
  ['strasse', 'Straße'],
  ['ηχοσ', 'Ήχος'],
  ['елка', 'Ёлка'],
  ['設営', '会場設営'],
  ['무ㄷ', '무대'],
])('a search for %j finds %j', (query, name) => {
  expect(searchKey(name)).toContain(searchKey(query));
});
