import { execFileSync } from 'node:child_process';

// Opens the form, confirms the date picker's initial date and saves, three times.
const OPEN_AND_SAVE_SCRIPT = `
  const domain = require('@vitrine/domain');
  let fields = { ...domain.EMPTY_PERSONAL_FIELDS, purchaseDate: '2024-03-01' };
  for (let saveCount = 0; saveCount < 3; saveCount += 1) {
    const values = domain.createPersonalFormValues(fields, '.');
    const pickedDate = domain.convertToCalendarDate(domain.convertToLocalDate(values.purchaseDate));
    fields = domain.createPersonalFormSchema('.').parse({ ...values, purchaseDate: pickedDate });
    console.log(fields.purchaseDate, domain.createDateFormatter('en-US')(fields.purchaseDate));
  }
`;

// A child process, because Jest cannot change the time zone of its own.
test.each(['Pacific/Honolulu', 'Pacific/Auckland'])(
  'a purchase date does not drift in %s',
  (timeZone) => {
    const output = execFileSync(
      process.execPath,
      ['--import=tsx', '--eval', OPEN_AND_SAVE_SCRIPT],
      {
        env: { ...process.env, TZ: timeZone },
        encoding: 'utf8',
      },
    );

    expect(output).toBe('2024-03-01 Mar 1, 2024\n'.repeat(3));
  },
);
