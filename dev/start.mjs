// Starts the dev entries of the server and the app. Arguments are passed to the server.
import concurrently from 'concurrently';
import { existsSync } from 'node:fs';
import { PassThrough } from 'node:stream';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

if (existsSync('.env')) process.loadEnvFile();
const apiUrl = `http://127.0.0.1:${process.env.PORT || 8000}`;
const appPort = process.env.APP_PORT || 8081;
const appUrl = `http://localhost:${appPort}`;

/** Returns the body of `url` once its server accepts connections. */
async function fetchWhenListening(url) {
  while (true) {
    const response = await fetch(url).catch(() => undefined);
    if (response) return response.text();
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function buildBundle() {
  const bundlePath = /<script src="([^"]+)"/.exec(await fetchWhenListening(appUrl))?.[1];
  if (!bundlePath) throw new Error(`${appUrl} serves no bundle. Check that APP_PORT is free.`);
  await fetchWhenListening(appUrl + bundlePath);
}

// Expo prints its address at once, so the output is buffered until that address works.
const output = new PassThrough();
console.log('Starting the server and the app. The first start takes up to a minute.');

const { result } = concurrently(
  [
    {
      name: 'server',
      command: `poetry -C server run python -m dev ${process.argv.slice(2).join(' ')}`,
    },
    {
      name: 'app',
      command: `expo start dev --localhost --port ${appPort}`,
      env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_DEV_API_URL: apiUrl },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['magenta', 'cyan'], outputStream: output },
);

const exit = result.catch(() => {
  process.exitCode = 1;
});
const readiness = Promise.all([fetchWhenListening(`${apiUrl}/health`), buildBundle()]).then(
  () => output.write(`\nPlait is ready at ${appUrl}\n`),
  (error) => output.write(`\nThe readiness check failed: ${error.message}\n`),
);
await Promise.race([readiness, exit]);
output.pipe(process.stdout);
