import {
  enterPin,
  fillField,
  findText,
  openTab,
  pressButton,
  selectOption,
} from '../support/actions';
import {
  callApi,
  createOrder,
  createCustomer,
  createSalon,
  generateEmail,
  joinQueue,
  PIN,
} from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const HAIR_NOTES = 'Copper gloss in November, roots every six weeks. Ammonia makes my scalp itch.';

test('Me and the profile form', async ({ openApp }) => {
  const signedOutPage = await openApp();
  await openTab(signedOutPage, 'Me');
  await captureScreen(signedOutPage, 'account/me-signed-out');

  const page = await openApp(await createCustomer());
  await openTab(page, 'Me');
  await captureScreen(page, 'account/me');

  await pressButton(page, 'Edit profile');
  await fillField(page, 'Your name', 'Marie-Charlotte de La Rochefoucauld-Montmorency');
  await fillField(page, 'Phone number (optional)', '123');
  await pressButton(page, 'Save');
  await captureScreen(page, 'account/edit-profile-invalid');

  await fillField(page, 'Phone number (optional)', '+33 6 12 34 56 78');
  await pressButton(page, 'Save');
  await findText(page, '+33 6 12 34 56 78').waitFor();
  await findText(page, 'Profile saved.').waitFor({ state: 'hidden' });
  await page.context().setOffline(true);
  await captureScreen(page, 'account/me-offline-long-name');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'account/sign-out');
  await pressButton(page, 'Cancel');
  await findText(page, 'Sign out other devices').click();
  await captureScreen(page, 'account/other-devices-offline');
});

test('change of email address', async ({ openApp }) => {
  const page = await openApp(await createCustomer());
  await openTab(page, 'Me');
  await findText(page, 'Change email address').click();
  await captureScreen(page, 'account/change-email');

  await fillField(page, 'New email address', generateEmail());
  await pressButton(page, 'Send code');
  await fillField(page, 'Emailed code', '000000000000');
  await pressButton(page, 'Change address');
  await enterPin(page, PIN);
  await findText(page, 'That code is wrong or has expired.').waitFor();
  await captureScreen(page, 'account/change-email-invalid-code');
});

test('hair profile', async ({ openApp }) => {
  const customer = await createCustomer();
  await createOrder(await createSalon(), customer);
  await joinQueue(
    await createSalon({ name: 'Le Grand Salon des Tresses de Montmartre' }),
    customer,
  );
  const page = await openApp(customer);

  await openTab(page, 'Me');
  await findText(page, 'Hair profile').click();
  await findText(page, 'Tell your stylist once').waitFor();
  await captureScreen(page, 'account/hair-profile-empty');

  await pressButton(page, 'Add hair profile');
  await selectOption(page, 'Long');
  await fillField(page, 'Colouring notes (optional)', HAIR_NOTES);
  await pressButton(page, 'Save');
  await captureScreen(page, 'account/hair-profile-invalid');

  await selectOption(page, 'Dry');
  await pressButton(page, 'Save');
  await findText(page, 'Edit hair profile').waitFor();
  await findText(page, 'Hair profile saved.').waitFor({ state: 'hidden' });
  await captureScreen(page, 'account/hair-profile');
});

test('account deletion', async ({ openApp }) => {
  const salon = await createSalon();
  const customer = await createCustomer({ balanceCents: 200_000 });
  const order = await createOrder(salon, customer);
  await callApi(customer, `POST /orders/${order.id}/pay`, { paidBy: 'balance', pin: PIN });
  await callApi(salon.owner, 'POST /service-cards', {
    branchId: salon.branch.id,
    userId: customer.id,
    serviceId: salon.service.id,
    usesTotal: 5,
    paidBy: 'counter',
  });
  const coupon = await callApi(salon.owner, `POST /salons/${salon.id}/coupons`, {
    title: 'Welcome offer',
    kind: 'percent_off',
    value: 15,
    validFrom: '2020-01-01',
    validTo: '2099-12-31',
  });
  await callApi(customer, `POST /coupons/${coupon.id}/claim`);
  await callApi(customer, 'POST /wallet/refund-requests', { pin: PIN });
  await callApi(customer, 'POST /wallet/topup', { amountCents: 5_000 });
  const page = await openApp(customer);

  await openTab(page, 'Me');
  await findText(page, 'Delete account').click();
  await findText(page, 'To be refunded').waitFor();
  await captureScreen(page, 'account/deletion');

  await pressButton(page, 'Request refund and delete');
  await captureScreen(page, 'account/deletion-pin');
});

test('merchant Me and a blocked deletion', async ({ openApp }) => {
  const salon = await createSalon();
  await callApi(null, 'POST /dev/operators', { email: salon.owner.email });
  await joinQueue(salon, salon.owner);
  const page = await openApp(salon.owner);

  await openTab(page, 'Me');
  await findText(page, 'Marais').waitFor();
  await captureScreen(page, 'account/merchant-me');

  await findText(page, 'Delete account').click();
  await findText(page, 'Remove every branch').waitFor();
  await captureScreen(page, 'account/deletion-blocked');
});

test('a hair profile as staff see it', async ({ openApp }) => {
  const salon = await createSalon();
  const customer = await createCustomer();
  await callApi(customer, 'PUT /me/hair-profile', {
    length: 'medium',
    scalp: 'normal',
    notes: HAIR_NOTES,
  });
  await joinQueue(salon, customer);
  const page = await openApp(salon.owner);

  await openTab(page, 'Queue');
  await findText(page, customer.displayName).click();
  await findText(page, HAIR_NOTES).waitFor();
  await captureScreen(page, 'account/hair-profile-staff');
});

test('the error boundary', async ({ openApp }) => {
  const page = await openApp(await createCustomer());
  await page.route('**/me/deletion', (route) => route.fulfill({ json: {} }));

  await openTab(page, 'Me');
  await findText(page, 'Delete account').click();
  await findText(page, 'Back to the start').waitFor();
  await captureScreen(page, 'account/error-boundary');
});
