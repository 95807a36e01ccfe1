import { APP_URL } from './environment';

/** Requests the bundle once, so that no test's timeout includes the first build. */
export default async function buildBundle() {
  const html = await (await fetch(APP_URL)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html);
  const response = await fetch(APP_URL + bundlePath);
  const body = await response.text();
  if (!response.ok) throw new Error(`The bundle failed to build: ${body.slice(0, 2000)}`);
}
