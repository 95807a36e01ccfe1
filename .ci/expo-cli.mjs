// @ts-check
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const REPOSITORY_ROOT = path.dirname(import.meta.dirname);

const PRODUCTION_ENVIRONMENT = {
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  APP_ENV: 'production',
  API_URL: 'https://api.example.com',
  PRIVACY_POLICY_URL: 'https://example.com/privacy',
  GOOGLE_SERVICES_JSON: '',
  GOOGLE_SERVICES_PLIST: '',
};

/**
 * Runs an executable of node_modules/.bin with production settings and returns its stdout.
 *
 * @param {[string, ...string[]]} command
 * @param {{ cwd?: string, env?: Record<string, string> }} [options]
 */
export function runExpoCommand(
  [executable, ...commandArguments],
  { cwd = REPOSITORY_ROOT, env } = {},
) {
  return execFileSync(
    path.join(REPOSITORY_ROOT, 'node_modules/.bin', executable),
    commandArguments,
    {
      cwd,
      env: { ...process.env, ...PRODUCTION_ENVIRONMENT, ...env },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}

/** Returns a new directory that is deleted when the process exits. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'plait-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  return directory;
}
