import {
  enterPin,
  fillField,
  findText,
  pressButton,
  pressRow,
  selectOption,
} from './support/actions';
import {
  callApi,
  createAccount,
  createCustomer,
  createStylist,
  getEmailedCode,
  NEW_PIN,
  PIN,
} from './support/api';
import { writeCameraFrame } from './support/camera';
import { expect, test } from './support/fixtures';
import {
  createSalonWithCreditLimit,
  findWalletBalance,
  openCounterTopup,
  openWallet,
  submitTopupCode,
} from './support/wallet';

test('acceptance check 11: a 200.00 top-up is in the history and the balance', async ({
  openApp,
}) => {
  const page = await openApp(await createCustomer({ balanceCents: 14_000 }));
  await openWallet(page);

  await pressButton(page, 'Top up');
  await selectOption(page, '€200');
  await pressButton(page, 'Top up €200.00');
  await pressButton(page, 'Done');

  await expect(findWalletBalance(page)).toHaveText('€340.00');
  await expect(page.getByRole('button', { name: /^Top-up.*\+€200\.00/ })).toBeVisible();
});

test('a new customer sets a PIN before the first top-up', async ({ openApp }) => {
  const page = await openApp(await createAccount('Inès Morel'));
  await openWallet(page);

  await pressButton(page, 'Top up');
  await pressButton(page, 'Set payment password');
  await enterPin(page, PIN + PIN);
  await fillField(page, 'Amount', '35');
  await pressButton(page, 'Top up €35.00');

  await expect(findText(page, 'Added to your card')).toBeVisible();
});

test('a changed PIN approves a withdrawal', async ({ openApp }) => {
  const page = await openApp(await createCustomer({ balanceCents: 14_000 }));
  await openWallet(page);

  await pressRow(page, 'Payment password');
  await enterPin(page, PIN + NEW_PIN + NEW_PIN);
  await pressRow(page, 'Request a refund');
  await pressButton(page, 'Request €140.00');
  await enterPin(page, NEW_PIN);
  await pressButton(page, 'Done');

  await expect(findWalletBalance(page)).toHaveText('€0.00');
  await expect(page.getByRole('button', { name: /^Balance refund.*Pending/ })).toBeVisible();
});

test('a forgotten PIN is reset with an emailed code', async ({ openApp }) => {
  const customer = await createCustomer({ balanceCents: 14_000 });
  const page = await openApp(customer);
  await openWallet(page);
  await pressRow(page, 'Request a refund');
  await pressButton(page, 'Request €140.00');

  await pressButton(page, 'Forgot it?');
  await enterPin(page, NEW_PIN + NEW_PIN);
  await page.getByLabel('Emailed code').waitFor();
  await fillField(page, 'Emailed code', await getEmailedCode(customer.email));
  await pressButton(page, 'Reset password');

  await expect(page.getByRole('button', { name: 'Request €140.00' })).toBeDisabled();
  await callApi(customer, 'POST /wallet/pin/verify', { pin: NEW_PIN });
});

test(
  'a cashier scans a top-up code and the customer sees the result live',
  { tag: '@counter' },
  async ({ openApp }) => {
    const salon = await createSalonWithCreditLimit(50_000);
    const cashier = await createStylist(salon, { isCashier: true });
    const customerPage = await openApp(await createCustomer());
    await openWallet(customerPage);
    await pressButton(customerPage, 'Top up');
    await pressButton(customerPage, 'Top up €100.00');
    const qrCode = customerPage.getByRole('img', { name: 'Top-up QR code' });

    const cashierPage = await openApp(cashier, { cameraFramePath: await writeCameraFrame(qrCode) });
    await openCounterTopup(cashierPage);
    await expect(findText(cashierPage, 'Inès Morel')).toBeVisible();
    await pressButton(cashierPage, 'Confirm €100.00 in cash');

    await expect(findText(cashierPage, 'Top-up confirmed')).toBeVisible();
    await expect(findText(customerPage, 'Added to your card')).toBeVisible({ timeout: 3_000 });
    await pressButton(customerPage, 'Done');
    await expect(findWalletBalance(customerPage)).toHaveText('€100.00');
  },
);

test('a cancelled top-up code is refused', { tag: '@counter' }, async ({ openApp }) => {
  const salon = await createSalonWithCreditLimit(50_000);
  const customer = await createCustomer();
  const { code } = await callApi(customer, 'POST /wallet/topup', { amountCents: 5_000 });
  const customerPage = await openApp(customer);
  await openWallet(customerPage);

  await pressRow(customerPage, '€50.00 top-up waiting');
  await pressButton(customerPage, 'Cancel top-up');
  await pressButton(customerPage.getByRole('dialog'), 'Cancel top-up');
  await findText(customerPage, 'Top-up cancelled').waitFor();
  const cashierPage = await openApp(salon.owner);
  await openCounterTopup(cashierPage);
  await submitTopupCode(cashierPage, code);

  await expect(cashierPage.getByText(/has expired or was cancelled/)).toBeVisible();
});
