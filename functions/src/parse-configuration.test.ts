import { parseConfiguration } from './parse-configuration';

const aesKey = Buffer.alloc(32, 7).toString('base64');
const validParameters = {
  CODE_KEY: 'k'.repeat(32),
  MEDICAL_NOTES_KEYS: JSON.stringify({ 1: aesKey, 2: aesKey }),
  SMTP_HOST: 'smtp.example.org',
  SMTP_PORT: '587',
  SMTP_USER: 'kinlatch',
  SMTP_PASSWORD: 'smtp-password',
  MAIL_FROM: 'Kinlatch <hello@example.org>',
};

describe('parseConfiguration', () => {
  it('returns the medical notes keys by version', () => {
    const { secrets } = parseConfiguration(validParameters);
    expect(secrets.medicalNotesKeys).toEqual({ 1: aesKey, 2: aesKey });
  });

  it('requires TLS for SMTP', () => {
    expect(parseConfiguration(validParameters).smtp).toMatchObject({ port: 587, requireTLS: true });
  });

  it.each(Object.keys(validParameters))('rejects an empty %s', name => {
    expect(() => parseConfiguration({ ...validParameters, [name]: '' })).toThrow(name);
  });

  it.each([
    ['CODE_KEY', 'k'.repeat(31)],
    ['MEDICAL_NOTES_KEYS', '{}'],
    ['MEDICAL_NOTES_KEYS', '{"1":"c2hvcnQ="}'],
    ['MEDICAL_NOTES_KEYS', JSON.stringify({ latest: aesKey })],
    ['SMTP_HOST', 'smtp://example.org'],
    ['SMTP_PORT', '25'],
    ['SMTP_PORT', 'submission'],
    ['MAIL_FROM', 'Kinlatch'],
  ])('rejects %s = %s', (name, value) => {
    expect(() => parseConfiguration({ ...validParameters, [name]: value })).toThrow(name);
  });

  it('keeps a malformed secret out of the error message', () => {
    expect(() => parseConfiguration({ ...validParameters, MEDICAL_NOTES_KEYS: aesKey })).toThrow(
      expect.objectContaining({ message: expect.not.stringContaining(aesKey.slice(0, 8)) }),
    );
  });
});
