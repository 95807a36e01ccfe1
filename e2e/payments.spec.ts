import { enterPin, findText, pressButton } from './support/actions';
import {
  callApi,
  createCustomer,
  createOrder,
  createSalon,
  getBalanceCents,
  WRONG_PIN,
} from './support/api';
import { expect, test } from './support/fixtures';
import {
  confirmPayment,
  createCareService,
  issueCard,
  openPayScreen,
  payOrder,
} from './support/orders';

test('acceptance check 8: five wrong PINs lock balance pay for 30 minutes', async ({ openApp }) => {
  const customer = await createCustomer({ balanceCents: 10000 });
  const order = await createOrder(await createSalon(), customer);
  const page = await openPayScreen(openApp, customer);

  await pressButton(page, 'Pay €60.00');
  for (const attemptsLeft of [4, 3, 2, 1]) {
    await enterPin(page, WRONG_PIN);
    await expect(page.getByText(`Wrong password. ${attemptsLeft} attempt`)).toBeVisible();
  }
  await enterPin(page, WRONG_PIN);

  await expect(findText(page, /Locked for (30:0|29:5)\d/)).toBeVisible();
  await pressButton(page, 'Close');
  await expect(page.getByRole('button', { name: 'Pay €60.00' })).toBeDisabled();
  await expect(payOrder(customer, order)).rejects.toThrow('pin_locked');
  expect(await getBalanceCents(customer)).toBe(10000);
});

test('acceptance check 9: an order of 60 fails and leaves a balance of 30', async ({ openApp }) => {
  const customer = await createCustomer({ balanceCents: 3000 });
  const order = await createOrder(await createSalon(), customer);

  const page = await openPayScreen(openApp, customer);

  await expect(findText(page, /Insufficient balance\. Add €30\.00/)).toBeVisible();
  await expect(payOrder(customer, order)).rejects.toThrow('insufficient_balance');
  expect(await getBalanceCents(customer)).toBe(3000);
});

test('acceptance check 10: the last use is redeemed and the next is refused', async ({
  openApp,
}) => {
  const salon = await createSalon();
  const customer = await createCustomer();
  await createOrder(salon, customer);
  const { serviceCardId } = await issueCard(salon, customer.id, { usesTotal: 1 });
  const page = await openPayScreen(openApp, customer);

  await confirmPayment(page, 'Use 1 visit');
  await expect(findText(page, '0 visits')).toBeVisible();

  // Without a ticket, whose call would open the Ticket screen in a race with the next press.
  const nextOrder = await callApi(salon.owner, 'POST /orders', {
    branchId: salon.branch.id,
    userId: customer.id,
    staffId: salon.owner.staffId,
    lines: [{ serviceId: salon.service.id }],
  });
  await pressButton(page, 'Done');
  await pressButton(page, /to pay/);
  await expect(page.getByRole('radio', { name: 'has no visits left' })).toBeDisabled();
  await expect(
    payOrder(customer, nextOrder, { paidBy: 'service_card', serviceCardId }),
  ).rejects.toThrow('service_card_used_up');
});

test('a top-up from Pay returns to the order, which can then be paid', async ({ openApp }) => {
  const customer = await createCustomer({ balanceCents: 3000 });
  await createOrder(await createSalon(), customer);
  const page = await openPayScreen(openApp, customer);

  await findText(page, /Insufficient balance/).waitFor();
  await pressButton(page, 'Top up');
  await pressButton(page, /^Top up €/);
  await pressButton(page, 'Done');
  await confirmPayment(page, 'Pay €60.00');

  await expect(findText(page, 'Receipt')).toBeVisible();
});

test('the rest of an order opens after a service card pays its line', async ({ openApp }) => {
  const salon = await createSalon();
  const customer = await createCustomer({ balanceCents: 10000 });
  await createOrder(salon, customer, [salon.service, await createCareService(salon)]);
  await issueCard(salon, customer.id);
  const page = await openPayScreen(openApp, customer);

  await expect(page.getByRole('radio', { name: '€39.90 to pay after' })).toBeChecked();
  await confirmPayment(page, 'Use 1 visit');
  await confirmPayment(page, 'Pay €39.90');

  await expect(findText(page, 'Receipt')).toBeVisible();
  expect(await getBalanceCents(customer)).toBe(6010);
});

test('a printed receipt has its number, the address and the salon’s name as text', async ({
  openApp,
}) => {
  const customer = await createCustomer({ balanceCents: 10000 });
  await createOrder(await createSalon({ name: '<b>Lune</b> & Co' }), customer);
  const page = await openPayScreen(openApp, customer);
  await confirmPayment(page, 'Pay €60.00');
  const popup = page.waitForEvent('popup');

  await pressButton(page, 'Print or share');
  await pressButton(page, 'Print');

  const printedPage = await popup;
  await expect(printedPage.getByRole('heading')).toHaveText('<b>Lune</b> & Co');
  await expect(printedPage.locator('body')).toContainText(/18 Rue des Tresses, Paris\s+Receipt 1 /);
});
