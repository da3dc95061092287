const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const DIGIT = /^\p{Nd}$/u;

/** Letters whose accent Unicode does not split off. */
const PLAIN_LETTERS: Record<string, string> = { Ø: 'O', Ł: 'L', Đ: 'D', Ð: 'D', Ħ: 'H', Æ: 'AE', Œ: 'OE' };

export const countCharacters = (text: string): number => Array.from(text).length;

const unlessBlank = (text: string): string => (text.replace(INVISIBLE, '').trim() === '' ? '' : text);

export const tidyName = (typed: string): string => unlessBlank(typed.replace(/[\s\p{Cc}]+/gu, ' ').trim());

export const tidyNotes = (typed: string): string =>
  unlessBlank(
    typed
      .replace(/\r\n?/g, '\n')
      .replace(/(?![\n\t])\p{Cc}/gu, ' ')
      .trim(),
  );

/** Equal for two spellings of one name: case, width, spacing and the keyboard's curly quotes make no difference. */
export const nameKey = (name: string): string =>
  tidyName(name.normalize('NFKC').replace(INVISIBLE, ''))
    .toLowerCase()
    .replace(/i\u0307/g, 'i')
    .toUpperCase()
    .replace(/[‘’‚‹›ʼ]/g, "'")
    .replace(/[“”„«»]/g, '"');

/** A name's key without its accents. */
export const searchKey = (text: string): string =>
  nameKey(text)
    .normalize('NFD')
    .replace(/\p{Mn}/gu, '')
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);

/** Unicode lays out each script's digits as an unbroken run from 0 to 9. */
const digitValue = (digit: string): number => {
  const codePoint = digit.codePointAt(0)!;
  let digitsBefore = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - digitsBefore - 1))) digitsBefore++;
  return digitsBefore % 10;
};

/** Reads digits of any script. Anything else, such as "1.5", "1e2" or "1:30", gives NaN and never another number. */
export const readWholeNumber = (typed: string): number => {
  const digits = Array.from(typed.replace(INVISIBLE, '').trim());
  if (digits.length === 0 || !digits.every((digit) => DIGIT.test(digit))) return NaN;
  return digits.reduce((value, digit) => value * 10 + digitValue(digit), 0);
};
