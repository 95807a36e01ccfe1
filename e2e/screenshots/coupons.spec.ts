import { fillField, findText, openTab, pressButton } from '../support/actions';
import { callApi, createOrder, createCustomer, createSalon, joinQueue, PIN } from '../support/api';
import { captureAfterText, captureScreen } from '../support/captureScreen';
import { createCoupon, getIsoDate } from '../support/discovery';
import { test } from '../support/fixtures';

/** Gives `customer` one used and two unused coupons. */
async function issueCoupons(salon, customer) {
  const coupons = [
    await createCoupon(salon, { title: 'Spring colour', value: 20, validFrom: getIsoDate(9) }),
    await createCoupon(salon, {
      title: 'We miss you',
      kind: 'amount_off',
      value: 1000,
      minSpendCents: 0,
    }),
    await createCoupon(salon, { issueLimit: 2000 }),
  ];
  const userCoupons = await Promise.all(
    coupons.map(({ id }) => callApi(customer, `POST /coupons/${id}/claim`)),
  );
  const order = await createOrder(salon, customer);
  await callApi(customer, `POST /orders/${order.id}/pay`, {
    paidBy: 'coupon_balance',
    pin: PIN,
    userCouponId: userCoupons.at(-1).id,
  });
}

test('Marketing', async ({ openApp }) => {
  const salon = await createSalon();
  const page = await openApp(salon.owner);
  await pressButton(page, 'Marketing');
  await captureAfterText(page, 'No coupons yet', 'coupons/marketing-empty');
  await pressButton(page, 'Create coupon');
  await fillField(page, 'Discount', '95');
  await pressButton(page, 'Save');
  await captureScreen(page, 'coupons/form-invalid');

  await issueCoupons(salon, await createCustomer({ balanceCents: 10000 }));
  await createOrder(salon, await createCustomer());
  await joinQueue(salon, await createCustomer());
  await page.reload();
  await pressButton(page, 'Marketing');
  await captureAfterText(page, 'Welcome offer', 'coupons/marketing');
  await pressButton(page, 'Send to members');
  await captureAfterText(page, '2 recipients', 'coupons/campaign');
  await pressButton(page, 'Close');
  await pressButton(page, 'Edit Welcome offer');
  await captureScreen(page, 'coupons/form-frozen');
  await pressButton(page, 'Remove coupon');
  await captureScreen(page, 'coupons/remove');
});

test('the Coupons tab', async ({ openApp }) => {
  const customer = await createCustomer({ balanceCents: 10000 });
  const page = await openApp(customer);
  await openTab(page, 'Member');
  await openTab(page, 'Coupons');
  await captureAfterText(page, 'No coupons to use', 'coupons/own-empty');

  await issueCoupons(await createSalon(), customer);
  await page.reload();
  await openTab(page, 'Member');
  await openTab(page, 'Coupons');
  await findText(page, 'Used or expired').click();
  await captureScreen(page, 'coupons/own');
});
