import { derivePin, generateToken, hashPin } from './code-secrets';

const secrets = { codeKey: 'first-key', medicalNotesKeys: {} };
const SAMPLE_SIZE = 2000;
/** The 99.9th percentile of the chi-squared distribution with 9 degrees of freedom. */
const CHI_SQUARED_LIMIT = 27.88;

function getChiSquared(digits) {
  const expectedCount = digits.length / 10;
  return [...'0123456789']
    .map(digit => digits.filter(value => value === digit).length)
    .reduce((sum, count) => sum + (count - expectedCount) ** 2 / expectedCount, 0);
}

describe('2,000 issued codes', () => {
  const tokens = Array.from({ length: SAMPLE_SIZE }, () => generateToken(secrets));
  const pins = tokens.map(token => derivePin(secrets, token));

  it('have distinct tokens of 32 bytes', () => {
    const validTokens = tokens.filter(token => Buffer.from(token, 'base64url').length === 32);
    expect(new Set(validTokens).size).toBe(SAMPLE_SIZE);
  });

  it('have PINs of six digits, leading zeros included', () => {
    expect(pins.filter(pin => !/^\d{6}$/.test(pin))).toEqual([]);
    expect(pins.some(pin => pin.startsWith('0'))).toBe(true);
  });

  it('have no PIN that contains 666 or 911', () => {
    expect(pins.filter(pin => /666|911/.test(pin))).toEqual([]);
  });
});

describe('derivePin', () => {
  const pins = Array.from({ length: SAMPLE_SIZE }, (_, index) =>
    derivePin(secrets, `token-${index}`),
  );

  it.each([0, 1, 2, 3, 4, 5])('spreads digit %i evenly over consecutive tokens', position => {
    expect(getChiSquared(pins.map(pin => pin[position]))).toBeLessThan(CHI_SQUARED_LIMIT);
  });

  it('depends on the key', () => {
    expect(derivePin({ ...secrets, codeKey: 'second-key' }, 'token-0')).not.toBe(pins[0]);
  });
});

describe('hashPin', () => {
  it('differs between two codes with the same PIN', () => {
    expect(hashPin(secrets, 'first-code', '123456')).not.toBe(
      hashPin(secrets, 'second-code', '123456'),
    );
  });
});
