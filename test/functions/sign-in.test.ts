import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@kinlatch/domain/time';
import { requestCode } from '../../functions/src/auth/request-code';
import { verifyCode } from '../../functions/src/auth/verify-code';
import { backend, expectRefusal } from '../support/backend';

let email;

beforeEach(() => {
  email = `${randomUUID()}@example.org`;
});

async function sendCode() {
  backend.clock.advanceBy(MINUTE_MS);
  await requestCode(backend, '127.0.0.1', { email });
  return backend.mailer.getLatestCode(email);
}

const getWrongCode = code => (code === '000000' ? '000001' : '000000');

async function exhaustCode() {
  const code = await sendCode();
  for (let tryCount = 0; tryCount < 5; tryCount++) {
    await expect(verifyCode(backend, { email, code: getWrongCode(code) })).rejects.toThrow();
  }
  return code;
}

describe('verifyCode', () => {
  it('returns a custom token for the emailed code', async () => {
    expect(await verifyCode(backend, { email, code: await sendCode() })).toEqual({
      token: expect.any(String),
    });
  });

  it('trims and lower-cases the address', async () => {
    const code = await sendCode();
    expect(await verifyCode(backend, { email: ` ${email.toUpperCase()} `, code })).toHaveProperty(
      'token',
    );
  });

  it('returns the remaining tries for a wrong code', async () => {
    const code = getWrongCode(await sendCode());
    await expect(verifyCode(backend, { email, code })).rejects.toMatchObject({
      details: { reasonCode: 'sign_in_code_invalid', remainingTries: 4 },
    });
  });

  it('accepts a code only once', async () => {
    const code = await sendCode();
    await verifyCode(backend, { email, code });
    await expectRefusal(verifyCode(backend, { email, code }), 'sign_in_code_expired');
  });

  it('refuses a code after 10 minutes', async () => {
    const code = await sendCode();
    backend.clock.advanceBy(10 * MINUTE_MS);
    await expectRefusal(verifyCode(backend, { email, code }), 'sign_in_code_expired');
  });

  it('refuses the correct code after 5 wrong tries', async () => {
    await expectRefusal(
      verifyCode(backend, { email, code: await exhaustCode() }),
      'sign_in_code_expired',
    );
  });
});

describe('requestCode', () => {
  it('stores neither the code nor the address', async () => {
    const code = await sendCode();
    const { docs } = await backend.firestore.collection('signInCodes').get();
    const storedValues = docs.flatMap(document => Object.values(document.data()));
    expect(storedValues).not.toContain(code);
    expect(storedValues).not.toContain(email);
  });

  it('refuses a second send within 30 seconds', async () => {
    await sendCode();
    await expectRefusal(requestCode(backend, '127.0.0.1', { email }), 'rate_limited');
  });

  it('refuses a sixth send within an hour', async () => {
    for (let sendCount = 0; sendCount < 5; sendCount++) {
      await sendCode();
    }
    await expectRefusal(sendCode(), 'rate_limited');
  });

  it('refuses an address with 10 failures in an hour', async () => {
    await exhaustCode();
    await exhaustCode();
    await expectRefusal(sendCode(), 'rate_limited');
  });

  it('refuses an address with 20 failures in a day', async () => {
    for (let codeCount = 0; codeCount < 4; codeCount++) {
      await exhaustCode();
      backend.clock.advanceBy(2 * HOUR_MS);
    }
    await expectRefusal(sendCode(), 'rate_limited');
  });

  it('allows an immediate retry after an SMTP failure', async () => {
    backend.mailer.isFailing = true;
    await expectRefusal(sendCode(), 'email_not_sent');
    backend.mailer.isFailing = false;
    await requestCode(backend, '127.0.0.1', { email });
    expect(backend.mailer.listEmailsTo(email)).toHaveLength(1);
  });
});
