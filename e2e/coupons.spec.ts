import { fillField, findText, openTab, pressButton, selectOption } from './support/actions';
import { createCustomer, createSalon, joinQueue } from './support/api';
import { createCoupon, generateName, getIsoDate, openSalon } from './support/discovery';
import { expect, test } from './support/fixtures';

test('a customer claims a coupon on Salon detail and finds it in the Member center', async ({
  openApp,
}) => {
  const salon = await createSalon({ name: generateName('Lune') });
  await createCoupon(salon);
  const page = await openApp(await createCustomer());
  await openSalon(page, salon);

  await pressButton(page, 'Claim Welcome offer');
  await expect(findText(page, 'Claimed')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Member');
  await openTab(page, 'Coupons');

  await expect(findText(page, '15% off')).toBeVisible();
});

test('a claim that repeats an earlier one shows Claimed and no error', async ({ openApp }) => {
  const salon = await createSalon({ name: generateName('Lune') });
  const coupon = await createCoupon(salon);
  const page = await openApp(await createCustomer());
  await openSalon(page, salon);
  await page.route(`**/coupons/${coupon.id}/claim`, async (route) => {
    await route.fetch();
    await route.continue();
  });

  await pressButton(page, 'Claim Welcome offer');

  await expect(findText(page, 'Coupon claimed. Choose it when you pay.')).toBeVisible();
  await expect(findText(page, 'Claimed')).toBeVisible();
});

test('a coupon whose last day has passed is refused beside its dates', async ({ openApp }) => {
  const page = await openApp((await createSalon()).owner);
  await pressButton(page, 'Marketing');
  await pressButton(page, 'Create coupon');
  await fillField(page, 'Title', 'Winter');
  await fillField(page, 'Discount', '10');
  await page.getByLabel('To', { exact: true }).fill(getIsoDate(-2));

  await pressButton(page, 'Save');

  await expect(page.getByText(/^The last day has already passed/)).toBeInViewport();
});

test('an owner creates a coupon and sends it to members, which freezes its terms', async ({
  openApp,
}) => {
  const salon = await createSalon();
  await joinQueue(salon, await createCustomer());
  const page = await openApp(salon.owner);

  await pressButton(page, 'Marketing');
  await pressButton(page, 'Create coupon');
  await fillField(page, 'Title', 'Winter');
  await selectOption(page, 'Amount off');
  await fillField(page, 'Discount', '7,50');
  await pressButton(page, 'Save');
  await expect(findText(page, '€7.50 off')).toBeVisible();

  await pressButton(page, 'Send to members');
  await pressButton(page, 'Send to 1 member');
  await expect(page.getByRole('group', { name: 'Issued: 1' })).toBeVisible();

  await pressButton(page, 'Edit Winter');
  await fillField(page, 'Issue limit (optional)', '5');
  await expect(page.getByRole('textbox', { name: 'Discount' })).toBeHidden();
  await pressButton(page, 'Save');
  await expect(page.getByRole('group', { name: 'Left: 4' })).toBeVisible();
});

test('an owner removes a coupon that has no holders', async ({ openApp }) => {
  const salon = await createSalon();
  await createCoupon(salon);
  const page = await openApp(salon.owner);

  await pressButton(page, 'Marketing');
  await pressButton(page, 'Edit Welcome offer');
  await pressButton(page, 'Remove coupon');
  await page.getByRole('dialog').getByRole('button', { name: 'Remove coupon' }).click();

  await expect(findText(page, 'No coupons yet')).toBeVisible();
});
