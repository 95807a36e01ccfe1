import { writeFile } from 'node:fs/promises';

import { APP_URL, BUNDLE_PATH } from './environment';

/** Saves the bundle once, because Metro takes seconds to serialize it for each request. */
export default async function buildBundle() {
  const html = await (await fetch(APP_URL)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html);
  const bundleUrl = new URL(bundlePath, APP_URL);
  // A lazy chunk would be built during the first test that loads it.
  bundleUrl.searchParams.set('lazy', 'false');
  const response = await fetch(bundleUrl);
  const body = await response.text();
  if (!response.ok) throw new Error(`The bundle failed to build: ${body.slice(0, 2000)}`);
  await writeFile(BUNDLE_PATH, body);
}
