import { dateSchema, nameSchema } from './fields';

describe('nameSchema', () => {
  it('replaces a lone surrogate and keeps a whole emoji', () => {
    expect(nameSchema.parse('Mia 🌻 \ud83c')).toBe('Mia 🌻 \ufffd');
  });
});

describe('dateSchema', () => {
  it('refuses a date whose next day has a five-digit year', () => {
    expect(dateSchema.safeParse('9999-12-31').success).toBe(false);
  });
});
