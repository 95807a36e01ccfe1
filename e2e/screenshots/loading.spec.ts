import { findText, openTab, pressButton } from '../support/actions';
import { callApi, createCustomer, createOrder, createSalon } from '../support/api';
import { captureAfterText, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const DATA_REQUESTS = /\/(me\/\w+|wallet|salons|cities)/;

/** Restarts the app with an empty cache and no socket, and passes its data requests to `handler`. */
async function restartWithHandler(page, handler) {
  await findText(page, 'Card balance').waitFor();
  await page.routeWebSocket('**/ws', (socket) => socket.close());
  await page.route(DATA_REQUESTS, handler);
  await page.addInitScript(() => sessionStorage.removeItem('plait.queryCache'));
  await page.reload();
}

test('the customer’s tabs while they load', async ({ openApp }) => {
  const page = await openApp(await createCustomer(), {
    geolocation: { latitude: 48.86, longitude: 2.36 },
  });
  await restartWithHandler(page, () => {});

  await captureAfterText(page, 'Card balance', 'loading/home');
  await openTab(page, 'Nearby');
  await captureScreen(page, 'loading/nearby');
  await openTab(page, 'Member');
  await captureScreen(page, 'loading/balance');
  await openTab(page, 'Service cards');
  await captureScreen(page, 'loading/service-cards');
  await openTab(page, 'Home');
  await pressButton(page, 'Show member code');
  await captureScreen(page, 'loading/member-code');
});

test('the customer’s screens when the server is unreachable', async ({ openApp }) => {
  const page = await openApp(await createCustomer());
  await restartWithHandler(page, (route) => route.abort());

  await captureAfterText(page, 'Not loaded yet', 'loading/home-failed');
  await pressButton(page, 'Show member code');
  await captureAfterText(page, 'Retry', 'loading/member-code-failed');
  await pressButton(page, 'Back');
  await openTab(page, 'Nearby');
  await captureAfterText(page, 'Retry', 'loading/nearby-failed');
  await page.context().setOffline(true);
  await openTab(page, 'Member');
  await captureAfterText(page, 'You’re offline', 'loading/balance-offline');
});

test('an open order, stale data and a forced sign-out', async ({ openApp }) => {
  const customer = await createCustomer();
  await createOrder(await createSalon(), customer);
  const page = await openApp(customer);
  await pressButton(page, 'Show member code');
  await findText(page, /^New code in/).waitFor();
  await captureAfterText(page, '€60.00 to pay', 'loading/member-code-order');

  await page.route('**/me/coupons', (route) => route.abort());
  await pressButton(page, 'Back');
  await openTab(page, 'Member');
  await openTab(page, 'Coupons');
  await captureAfterText(page, /Last updated/, 'loading/coupons-stale');

  const otherDevice = await callApi(null, 'POST /dev/login', { email: customer.email });
  await callApi(otherDevice, 'POST /auth/logout-others');
  await captureAfterText(page, 'Email address', 'loading/forced-sign-out');
});
