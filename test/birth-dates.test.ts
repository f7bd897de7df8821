import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const SCRIPT = `
  const { createDateFormatter } = require('./packages/domain/src/date-format');
  const { createBirthDateSchema } = require('./packages/domain/src/schemas/participants');
  const { getAgeInYears, getCalendarDate } = require('./packages/domain/src/time');

  const today = getCalendarDate(Date.parse('2027-03-01T06:30:00Z'), 'America/Chicago');
  const birthDate = createBirthDateSchema(today).parse('2024-02-29');
  console.log(JSON.stringify({
    systemTimeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    text: createDateFormatter('en-US', 'America/Chicago').formatDate(birthDate, 'dateWithYear'),
    age: getAgeInYears(birthDate, today),
  }));
`;

// Jest cannot change the time zone of its own process, so the script runs in a child process.
it.each(['Pacific/Auckland', 'Pacific/Honolulu'])(
  'does not shift a birth date of 29 February when the system time zone is %s',
  async systemTimeZone => {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--require', 'tsx/cjs', '--eval', SCRIPT],
      { env: { ...process.env, TZ: systemTimeZone } },
    );
    expect(JSON.parse(stdout)).toEqual({ systemTimeZone, text: 'Feb 29, 2024', age: 3 });
  },
);
