import { execFileSync } from 'node:child_process';

// In a process of its own, since Jest does not pass a change of `TZ` on to the engine.
const SCRIPT = `
  const { formatDateTime } = require('./utils/dates.ts');
  for (const zone of ['Europe/London', 'Asia/Tokyo']) {
    process.env.TZ = zone;
    console.log(formatDateTime(Date.UTC(2027, 0, 6, 1, 30)));
  }`;

test('dates follow a change of time zone', () => {
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', SCRIPT], {
    cwd: `${__dirname}/..`,
    env: { ...process.env, LC_ALL: 'en_US.UTF-8' },
    encoding: 'utf8',
  });
  expect(output.match(/\d+:\d+/g)).toEqual(['1:30', '10:30']);
});
