import { createCustomer, createSalon, createService, joinQueue } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { getApiUrl } from '../support/environment';
import { test } from '../support/fixtures';

test('web pages', async ({ page }) => {
  const salon = await createSalon();
  await createService(salon, { name: 'Full colour', priceCents: 15_000, memberPriceCents: 12_000 });
  await joinQueue(salon, await createCustomer());

  for (const [name, path] of [
    ['poster', `/q/${salon.branch.queueCode}`],
    ['unknown-code', '/q/ABCD2345'],
    ['account-deletion', '/account-deletion'],
  ]) {
    await page.goto(getApiUrl() + path);
    await captureScreen(page, `pages/${name}`);
  }
});
