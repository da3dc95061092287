import {
  eventNameRule,
  notesRule,
  taskNameRule,
  typedClashWindowRule,
  typedDurationRule,
  vendorNameRule,
} from '../../src/entities/rules';

const errorOf = (rule, typed) => rule.safeParse(typed).error?.issues[0].message;

describe.each([
  ['an event’s name', eventNameRule, 80],
  ['a task’s name', taskNameRule, 60],
  ['a vendor’s name', vendorNameRule, 60],
])('%s', (_name, rule, limit) => {
  it.each([
    ['  Set   tables ', 'Set tables'],
    ['Set\r\n\ttables\n', 'Set tables'],
    ['Set\u00a0tables\u2028now', 'Set tables now'],
    ['\u3000会場\u3000設営', '会場 設営'],
    ['Set\u0000tables', 'Set tables'],
  ])('tidies %j', (typed, name) => {
    expect(rule.parse(typed)).toBe(name);
  });

  it.each(['0', 'Bar & Grill’s "No. 2"', '👩‍🍳 Chef ❤️', 'گل\u200cفروشی', 'ดอกไม้'])('keeps %j as typed', (typed) => {
    expect(rule.parse(typed)).toBe(typed);
  });

  it.each(['', '   ', '\n\t', '\u00a0\u3000', '\u200b', '\u200e \ufe0f', '\u3164'])('refuses the blank %j', (typed) => {
    expect(errorOf(rule, typed)).toBe('Enter a name');
  });

  it.each(['x', '花', '💐'])(`holds ${limit} of %s, counted after tidying`, (character) => {
    expect(rule.parse(`  ${character.repeat(limit)}\n`)).toBe(character.repeat(limit));
    expect(errorOf(rule, character.repeat(limit + 1))).toBe(`Use ${limit} characters or fewer`);
  });
});

describe('a duration', () => {
  it.each([
    ['1', 1],
    ['1440', 1440],
    [' 45 ', 45],
    ['045', 45],
    ['45\n', 45],
    ['４５', 45],
    ['٤٥', 45],
    ['۴۵', 45],
    ['\u200f٤٥\u200f', 45],
  ])('reads %j as %i', (typed, minutes) => {
    expect(typedDurationRule.parse(typed)).toBe(minutes);
  });

  it('reads the digits of every script', () => {
    const minutes = [1023, 456, 789];
    const scripts = Intl.supportedValuesOf('numberingSystem')
      .map((numberingSystem) =>
        minutes.map(new Intl.NumberFormat('en', { numberingSystem, useGrouping: false }).format),
      )
      .filter((typed) => /^\p{Nd}+$/u.test(typed.join('')));

    expect(scripts.length).toBeGreaterThan(50);
    expect(scripts.map((typed) => typed.map((text) => typedDurationRule.parse(text)))).toEqual(
      scripts.map(() => minutes),
    );
  });

  it.each([
    ...['', ' ', '0', '000', '1441', '1500', '1,500', '-5', '+5', '9'.repeat(20)],
    ...['1.5', '1,5', '45.', '1e2', '1:30', '0x10', '4 5', '1h', '45 min', '½', '1²', '④', '١٫٥', 'NaN', 'Infinity'],
  ])('refuses %j', (typed) => {
    expect(errorOf(typedDurationRule, typed)).toBe('Enter whole minutes from 1 to 1,440');
  });
});

describe('a clash window', () => {
  it.each(['0', '10', '120'])('accepts %j', (typed) => {
    expect(typedClashWindowRule.parse(typed)).toBe(Number(typed));
  });

  it.each(['', ' ', '-1', '121', '7.5'])('refuses %j', (typed) => {
    expect(errorOf(typedClashWindowRule, typed)).toBe('Enter whole minutes from 0 to 120');
  });
});

describe('notes', () => {
  it('keep their lines, whichever line ends were pasted', () => {
    expect(notesRule.parse(' Dock B\r\n\r\nGate:\t4\rNo  vans \n')).toBe('Dock B\n\nGate:\t4\nNo  vans');
  });

  it('lose a control character at which stored text would end', () => {
    expect(notesRule.parse('Dock\u0000B')).toBe('Dock B');
  });

  it.each(['', ' \n ', '\u200b'])('are absent when %j', (typed) => {
    expect(notesRule.parse(typed)).toBeNull();
  });

  it('hold 500 code points', () => {
    expect(notesRule.parse('💐'.repeat(500))).toBe('💐'.repeat(500));
    expect(errorOf(notesRule, 'x'.repeat(501))).toBe('Use 500 characters or fewer');
  });
});
