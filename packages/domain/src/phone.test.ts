import { formatPhone, getPhoneSuffix, parsePhone } from './phone';

describe('parsePhone', () => {
  it.each([
    ['(202) 555-0142', 'US', '+12025550142'],
    ['020 7946 0958', 'GB', '+442079460958'],
    ['+44 20 7946 0958', 'US', '+442079460958'],
  ])('converts %s typed in %s to E.164', (text, countryCode, expectedPhone) => {
    expect(parsePhone(text, countryCode)).toBe(expectedPhone);
  });

  it.each(['', 'call me', '555-0142', '20255501420000'])('returns null for "%s"', text => {
    expect(parsePhone(text, 'US')).toBeNull();
  });
});

describe('formatPhone', () => {
  it('uses the national form for a number of the same country', () => {
    expect(formatPhone('+12025550142', 'US')).toBe('(202) 555-0142');
  });

  it('uses the international form for a number of another country', () => {
    expect(formatPhone('+442079460958', 'US')).toBe('+44 20 7946 0958');
  });

  it('returns text that is not a number unchanged', () => {
    expect(formatPhone('555', 'US')).toBe('555');
  });
});

describe('getPhoneSuffix', () => {
  it('keeps a leading zero', () => {
    expect(getPhoneSuffix('+12025550142')).toBe('0142');
  });
});
