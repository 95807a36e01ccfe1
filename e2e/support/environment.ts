import { test } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

if (existsSync('.env')) process.loadEnvFile();

export const API_PORT = Number(process.env.E2E_PORT || 8100);
export const COUNTER_API_PORT = API_PORT + 1;
export const APP_PORT = API_PORT + 2;
export const APP_URL = `http://localhost:${APP_PORT}`;
export const BUNDLE_PATH = 'dev/.expo/e2e-bundle.js';

/** A test tagged `@counter` runs against the server that has no stand-in gateway or operator. */
export function getApiUrl() {
  return `http://127.0.0.1:${test.info().tags.includes('@counter') ? COUNTER_API_PORT : API_PORT}`;
}

function findChromium() {
  // The headless shell opens a page with a third of the CPU time of the full browser.
  const names = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
  const candidates = names.flatMap((name) =>
    process.env.PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: ['--disable-quic', '--use-fake-device-for-media-stream'],
};
