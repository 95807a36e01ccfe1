import {
  completeOnboarding,
  enterPin,
  findText,
  openTab,
  pressButton,
  selectOption,
  signInByEmail,
  waitForStoredText,
} from './support/actions';
import { callApi, createOrder, createSalon, generateEmail, PIN } from './support/api';
import { getApiUrl } from './support/environment';
import { expect, test } from './support/fixtures';
import { claimNewCoupon, confirmPayment, issueCard } from './support/orders';
import { findWalletBalance } from './support/wallet';

/** Returns the account, with tokens of its own for the test's API calls. */
async function signUpWithBalance(page) {
  const email = generateEmail();
  await pressButton(page, 'Sign in');
  await signInByEmail(page, email);
  await completeOnboarding(page, 'Inès Morel');
  await pressButton(page, 'Top up');
  await pressButton(page, 'Set payment password');
  await enterPin(page, PIN + PIN);
  await pressButton(page, 'Top up €100.00');
  await pressButton(page, 'Done');
  const { user, ...tokens } = await callApi(null, 'POST /dev/login', { email });
  return { ...user, ...tokens };
}

/** `context.setOffline` would also block the bundle, which a phone has installed. */
async function restartWithoutServer(page, { hasNetwork }) {
  await page.route(`${getApiUrl()}/**`, (route) => route.abort());
  await page.routeWebSocket('**/ws', (socket) => socket.close());
  await page.addInitScript(
    (value) => Object.defineProperty(navigator, 'onLine', { value, configurable: true }),
    hasNetwork,
  );
  await page.reload();
}

test('a new account that never opened Member has its data offline', async ({ openApp }) => {
  const salon = await createSalon();
  const page = await openApp();
  const customer = await signUpWithBalance(page);

  await test.step('the customer pays from Home and receives a second order', async () => {
    await createOrder(salon, customer);
    await issueCard(salon, customer.id, { usesTotal: 5 });
    await pressButton(page, /to pay/);
    await selectOption(page, 'Service card');
    await confirmPayment(page, 'Use 1 visit');
    await pressButton(page, 'Done');
    await createOrder(salon, customer);
    await findText(page, '€60.00 to pay').waitFor();
    await claimNewCoupon(salon, customer);
    await waitForStoredText(page, 'Winter offer');
  });

  await test.step('every tab is current after an offline restart', async () => {
    await restartWithoutServer(page, { hasNetwork: false });
    await openTab(page, 'Member');
    await expect(findWalletBalance(page)).toHaveText('€100.00');
    await openTab(page, 'Service cards');
    await expect(findText(page, 'of 5 left').locator('..')).toHaveText(/^4/);
    await openTab(page, 'Coupons');
    await expect(findText(page, '15% off')).toBeVisible();
    await openTab(page, 'Orders');
    await expect(page.getByRole('button', { name: /Unpaid/ })).toHaveCount(1);
  });

  await test.step('every listed order opens offline', async () => {
    const rows = page.getByRole('button', { name: /^Atelier Lune/ });
    await expect(rows).toHaveCount(3);
    for (const row of await rows.all()) {
      await row.click();
      await page.getByRole('heading', { name: /^(Receipt|Your bill)$/ }).waitFor();
      await expect(findText(page, /Cut and blow-dry/)).toBeVisible();
      await pressButton(page, 'Back');
    }
  });

  await test.step('an unreachable server also shows the age of the data', async () => {
    await restartWithoutServer(page, { hasNetwork: true });
    await expect(findText(page, /didn’t hear back from Plait.*Last updated/)).toBeVisible();
  });
});
