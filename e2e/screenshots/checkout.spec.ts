import { fillField, openTab, pressButton, pressRow, selectOption } from '../support/actions';
import {
  createOrder,
  createBranch,
  createCustomer,
  createSalon,
  createStylist,
  LONG_DISPLAY_NAME,
} from '../support/api';
import { captureAfterText, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { createGuest } from '../support/members';
import {
  addProduct,
  claimNewCoupon,
  completeVisit,
  createCareService,
  createColourService,
  createServingWalkIn,
  issueCard,
  payOrder,
} from '../support/orders';

test('creating an order', async ({ openApp }) => {
  const salon = await createSalon();
  const customer = await createCustomer();
  await createColourService(salon);
  await createStylist(salon, { displayName: 'Lou' });
  await completeVisit(salon, customer, await createStylist(salon));
  await createServingWalkIn(salon, 'Tom', salon.owner);
  await claimNewCoupon(salon, customer);
  await createOrder(salon, await createCustomer({ displayName: 'Hugo Petit' }));
  const page = await openApp(salon.owner);
  await openTab(page, 'Checkout');
  await captureAfterText(page, 'Unpaid', 'checkout/tab');

  await pressButton(page, /No\. 1/);
  await pressButton(page, 'Add a service');
  await captureAfterText(page, 'Full colour', 'checkout/service-picker');

  await pressRow(page, 'Full colour');
  await pressRow(page, 'Full colour');
  await selectOption(page, 'Lou');
  await fillField(page, 'Standard price', '170.00');
  await selectOption(page, 'Long hair');
  await captureAfterText(page, '€136.00', 'checkout/line');

  await pressButton(page, 'Save');
  await pressButton(page, 'Add a ticket');
  await page.getByRole('checkbox', { name: 'Tom' }).click();
  await captureScreen(page, 'checkout/tickets');

  await pressButton(page, 'Done');
  await addProduct(page, 'Repair shampoo', '24');
  await captureAfterText(page, 'Send bill · €280.00', 'checkout/new-order');

  await pressRow(page, 'Coupon or service card');
  await captureScreen(page, 'checkout/source');

  await selectOption(page, '15% off');
  await page.context().setOffline(true);
  await captureAfterText(page, /You’re offline/, 'checkout/new-order-offline');
});

test('a counter payment and a refund by line', async ({ openApp }) => {
  const salon = await createSalon();
  await completeVisit(salon, await createCustomer(), await createStylist(salon));
  const page = await openApp(salon.owner);
  await openTab(page, 'Checkout');
  await pressButton(page, /No\. 1/);
  await pressButton(page, 'No charge');
  await captureScreen(page, 'checkout/no-charge');

  await pressButton(page, 'Cancel');
  await addProduct(page, 'Repair shampoo', '24');
  await pressButton(page, 'Send bill · €84.00');
  await captureAfterText(page, 'Another bill', 'checkout/order-open');

  await pressButton(page, 'Cash');
  await selectOption(page, '€10.00');
  await captureScreen(page, 'checkout/counter-payment');

  await pressButton(page, 'Record €114.00 as paid');
  await captureAfterText(page, 'Refund', 'checkout/order-paid');

  await pressButton(page, 'Refund');
  for (const name of ['Cut and blow-dry', 'Tip'])
    await page.getByRole('checkbox', { name }).click();
  await selectOption(page, 'Returned');
  await captureScreen(page, 'checkout/refund');

  await pressButton(page, 'Refund €24.00');
  await captureAfterText(page, '€24.00 of €114.00 refunded', 'checkout/order-partly-refunded');

  await pressButton(page, 'Another bill');
  await pressButton(page, 'Add a product');
  await selectOption(page, 'Repair shampoo');
  await captureScreen(page, 'checkout/product');
});

test('issuing and refunding a service card', async ({ openApp }) => {
  const salon = await createSalon();
  await completeVisit(salon, await createCustomer());
  const page = await openApp(salon.owner);
  await openTab(page, 'Members');
  await pressButton(page, /Inès Morel/);
  await pressButton(page, /^Issue/);
  await fillField(page, 'Total price', '1,200');
  await pressButton(page, 'Issue service card');
  await captureAfterText(page, /could mean two amounts/, 'checkout/issue-card-invalid');

  await fillField(page, 'Total price', '');
  await pressButton(page, 'Choose a service');
  await pressButton(page, /Cut and blow-dry/);
  await page.getByRole('switch').click();
  await captureAfterText(page, /Take €600.00/, 'checkout/issue-card');

  await pressButton(page, /Take €600.00/);
  await pressButton(page, 'Refund');
  await pressButton(page, 'Refund €600.00');
  await captureAfterText(page, /^Choose a reason/, 'checkout/refund-invalid');

  await selectOption(page, 'Other');
  await fillField(page, 'Reason', 'Moving to another city');
  await pressButton(page, 'Refund €600.00');
  await captureAfterText(page, 'Refunded', 'checkout/order-refunded');
});

test('a walk-in with a service card', async ({ openApp }) => {
  const salon = await createSalon();
  const { userId } = await createGuest(salon, { displayName: LONG_DISPLAY_NAME });
  await issueCard(salon, userId);
  await createCareService(salon);
  const page = await openApp(salon.owner);
  await openTab(page, 'Checkout');
  await pressRow(page, LONG_DISPLAY_NAME);
  await captureAfterText(page, 'Nothing on this bill yet', 'checkout/new-order-empty');

  for (const serviceName of ['Cut and blow-dry', 'Repair treatment']) {
    await pressButton(page, 'Add a service');
    await pressRow(page, serviceName);
  }
  await captureAfterText(page, '€130.00', 'checkout/new-order-walk-in');
  await pressButton(page, 'Use their service card');
  await captureAfterText(page, 'Redeem', 'checkout/order-walk-in');

  await pressButton(page, 'Redeem');
  await captureScreen(page, 'checkout/redeem');
  await pressButton(page, 'Use 1 visit');
  await captureAfterText(page, 'The rest of this bill', 'checkout/order-split');

  await pressButton(page, 'Continue to the rest');
  await pressButton(page, 'Cancel bill');
  await captureScreen(page, 'checkout/cancel');
  await pressButton(page, 'Cancel bill');
  await captureAfterText(page, 'Nothing was charged', 'checkout/order-cancelled');
});

test('transactions and unpaid orders', async ({ openApp }) => {
  const salon = await createSalon();
  const services = [await createCareService(salon), salon.service];
  await createBranch(salon, { name: 'Bastille' });
  for (const displayName of ['Sami Haddad', 'Anne-Charlotte de Saint-Exupéry']) {
    const customer = await createCustomer({ displayName, balanceCents: 20000 });
    await payOrder(customer, await createOrder(salon, customer, services));
    await issueCard(salon, customer.id, { usesTotal: 30 });
    await createOrder(salon, customer);
  }
  const page = await openApp(salon.owner);
  await pressButton(page, /2 unpaid bills/);
  await captureAfterText(page, 'Sami Haddad', 'checkout/unpaid-orders');

  await pressButton(page, 'Back');
  await pressButton(page, 'Transactions');
  await captureAfterText(page, 'Sami Haddad', 'checkout/transactions');

  await selectOption(page, 'Coupon');
  await captureAfterText(page, 'Nothing matches', 'checkout/transactions-no-results');
});

test('a salon with no orders', async ({ openApp }) => {
  const page = await openApp((await createSalon()).owner);
  await pressButton(page, 'Transactions');
  await captureAfterText(page, 'No recent transactions', 'checkout/transactions-empty');

  await pressButton(page, 'Open Checkout');
  await captureAfterText(page, 'No members yet', 'checkout/tab-empty');
  await page.context().setOffline(true);
  await captureAfterText(page, /Last updated/, 'checkout/tab-offline');
});
