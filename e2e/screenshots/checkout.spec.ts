import { fillField, findText, openTab, pressButton, selectOption } from '../support/actions';
import {
  createBill,
  createBranch,
  createCustomer,
  createSalon,
  createStylist,
} from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { createGuest } from '../support/members';
import {
  claimNewCoupon,
  completeVisit,
  createCareService,
  issueCard,
  payBill,
} from '../support/orders';

test('creating a bill and taking its payment', async ({ openApp }) => {
  const salon = await createSalon();
  const customer = await createCustomer();
  await createCareService(salon);
  await completeVisit(salon, customer, await createStylist(salon));
  await claimNewCoupon(salon, customer);
  await createBill(salon, await createCustomer({ displayName: 'Hugo Petit' }));
  const page = await openApp(salon.owner);
  await openTab(page, 'Checkout');
  await findText(page, 'Unpaid').waitFor();
  await captureScreen(page, 'checkout/tab');

  await pressButton(page, /No\. 1/);
  await selectOption(page, '15% off');
  await captureScreen(page, 'checkout/new-bill');

  await pressButton(page, 'Add a service');
  await captureScreen(page, 'checkout/service-picker');

  await pressButton(page, /Repair treatment/);
  await pressButton(page, 'with Maya');
  await captureScreen(page, 'checkout/stylist-picker');

  await selectOption(page, 'Camille');
  await pressButton(page, 'Send bill');
  await findText(page, 'Sent to their phone').waitFor();
  await captureScreen(page, 'checkout/bill-open');

  await pressButton(page, /at the counter/);
  await captureScreen(page, 'checkout/counter-payment');

  await pressButton(page, 'Record payment');
  await findText(page, 'Paid').waitFor();
  await captureScreen(page, 'checkout/bill-paid');
});

test('issuing and refunding a service card', async ({ openApp }) => {
  const salon = await createSalon();
  await completeVisit(salon, await createCustomer());
  const page = await openApp(salon.owner);
  await openTab(page, 'Members');
  await pressButton(page, /Inès Morel/);
  await pressButton(page, /^Issue/);
  await fillField(page, 'Card price', '1,200');
  await pressButton(page, 'Issue card');
  await findText(page, /could mean two amounts/).waitFor();
  await captureScreen(page, 'checkout/issue-card-invalid');

  await fillField(page, 'Card price', '');
  await pressButton(page, 'Choose a service');
  await pressButton(page, /Cut and blow-dry/);
  await page.getByRole('switch').click();
  await findText(page, /Take €600.00/).waitFor();
  await captureScreen(page, 'checkout/issue-card');

  await pressButton(page, /Take €600.00/);
  await pressButton(page, 'Refund');
  await pressButton(page, 'Refund €600.00');
  await findText(page, 'Please fill this in.').waitFor();
  await captureScreen(page, 'checkout/refund-invalid');
});

test('a walk-in with a service card', async ({ openApp }) => {
  const salon = await createSalon();
  const { userId } = await createGuest(salon, {
    displayName: 'Marie-Odile de La Rochefoucauld-Montmorency',
  });
  await issueCard(salon, userId);
  const page = await openApp(salon.owner);
  await openTab(page, 'Checkout');
  await pressButton(page, /Marie-Odile/);
  await findText(page, 'Add a service').waitFor();
  await captureScreen(page, 'checkout/new-bill-empty');

  await pressButton(page, 'Add a service');
  await pressButton(page, /Cut and blow-dry/);
  await pressButton(page, 'Continue to payment');
  await findText(page, 'Redeem').waitFor();
  await captureScreen(page, 'checkout/bill-walk-in');
});

test('transactions and unpaid bills', async ({ openApp }) => {
  const salon = await createSalon();
  const services = [await createCareService(salon), salon.service];
  await createBranch(salon, { name: 'Bastille' });
  for (const displayName of ['Sami Haddad', 'Anne-Charlotte de Saint-Exupéry']) {
    const customer = await createCustomer({ displayName, balanceCents: 20000 });
    await payBill(customer, await createBill(salon, customer, services));
    await issueCard(salon, customer.id, { usesTotal: 30 });
    await createBill(salon, customer);
  }
  const page = await openApp(salon.owner);
  await pressButton(page, /2 unpaid bills/);
  await findText(page, 'Sami Haddad').waitFor();
  await captureScreen(page, 'checkout/unpaid-bills');

  await pressButton(page, 'Back');
  await pressButton(page, 'Transactions');
  await findText(page, 'Sami Haddad').waitFor();
  await captureScreen(page, 'checkout/transactions');

  await selectOption(page, 'Coupon');
  await findText(page, 'Nothing matches').waitFor();
  await captureScreen(page, 'checkout/transactions-no-results');
});
