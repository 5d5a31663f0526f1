import { messageOf } from '@/utils/errors';

import { buildDemo, serveDemo } from './demo/site';

const DEFAULT_PORT = '8080';
const MAX_PORT = 65535;

async function main(): Promise<void> {
  const typed = process.env.PORT?.trim() || DEFAULT_PORT;
  if (!/^\d+$/.test(typed) || Number(typed) > MAX_PORT) {
    throw new Error(`PORT must be a whole number up to ${MAX_PORT}, not "${typed}".`);
  }
  console.log('Building the app for the browser. The first build takes about a minute.');
  buildDemo();
  const { url } = await serveDemo(Number(typed)).catch((error: unknown) => {
    throw new Error(`Could not listen on port ${typed}; set PORT to another. ${messageOf(error)}`);
  });
  console.log(
    `The demo is at ${url}\nIts devices are simulated: no real Bluetooth is used. Ctrl+C stops it.`,
  );
}

main().catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
