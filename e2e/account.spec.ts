import {
  enterPin,
  fillField,
  findText,
  openTab,
  pressButton,
  selectOption,
} from './support/actions';
import {
  callApi,
  createCustomer,
  createSalon,
  generateEmail,
  getEmailedCode,
  joinQueue,
  PIN,
} from './support/api';
import { expect, test } from './support/fixtures';

async function openMeTab(openApp, account) {
  const page = await openApp(account);
  await openTab(page, 'Me');
  return page;
}

test('a customer changes their name and phone number', async ({ openApp }) => {
  const page = await openMeTab(openApp, await createCustomer());

  await pressButton(page, 'Edit profile');
  await fillField(page, 'Your name', 'Inès Durand');
  await fillField(page, 'Phone number (optional)', '+33 6 12 34 56 78');
  await pressButton(page, 'Save');

  await expect(findText(page, 'Inès Durand')).toBeVisible();
  await expect(findText(page, '+33 6 12 34 56 78')).toBeVisible();
});

test('a salon reads a hair profile until the customer stops sharing it', async ({ openApp }) => {
  const salon = await createSalon();
  const customer = await createCustomer();
  await joinQueue(salon, customer);
  const getProfileAsStaff = () =>
    callApi(salon.owner, `GET /salons/${salon.id}/members/${customer.id}/hair-profile`);
  const page = await openMeTab(openApp, customer);

  await findText(page, 'Hair profile').click();
  await pressButton(page, 'Add hair profile');
  await selectOption(page, 'Long');
  await selectOption(page, 'Dry');
  await fillField(page, 'Colouring notes (optional)', 'No ammonia');
  await pressButton(page, 'Save');
  await expect
    .poll(getProfileAsStaff)
    .toEqual({ length: 'long', scalp: 'dry', notes: 'No ammonia' });

  await page.getByRole('switch', { name: 'Atelier Lune' }).click();
  await expect.poll(getProfileAsStaff).toBeNull();
});

test('an owner switches between the salon and customer views', async ({ openApp }) => {
  const page = await openMeTab(openApp, (await createSalon()).owner);

  await findText(page, 'Switch to customer view').click();
  await expect(page.getByRole('tab', { name: 'Nearby' })).toBeVisible();

  await openTab(page, 'Me');
  await findText(page, 'Switch to salon view').click();
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});

test('signing out other devices sends them to Sign-in without a reload', async ({ openApp }) => {
  const customer = await createCustomer();
  const otherTokens = await callApi(null, 'POST /dev/login', { email: customer.email });
  const otherPage = await openApp({ ...customer, ...otherTokens });
  await findText(otherPage, 'Card balance').waitFor();
  const page = await openMeTab(openApp, customer);

  await findText(page, 'Sign out other devices').click();
  await pressButton(page, 'Sign out other devices');

  await expect(otherPage.getByLabel('Email address')).toBeVisible();
});

test('a customer requests a withdrawal and deletes their account in one flow', async ({
  openApp,
}) => {
  const customer = await createCustomer({ balanceCents: 34_000 });
  const page = await openMeTab(openApp, customer);

  await findText(page, 'Delete account').click();
  await expect(findText(page, '€340.00')).toBeVisible();
  await pressButton(page, 'Request refund and delete');
  await enterPin(page, PIN);

  await expect(
    findText(page, 'Account deleted. We’ve emailed you about your refund.'),
  ).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(callApi(customer, 'GET /me')).rejects.toThrow('401');
});

test('a deletion whose response is lost is still confirmed', async ({ openApp }) => {
  const page = await openMeTab(openApp, await createCustomer());
  await findText(page, 'Delete account').click();
  await pressButton(page, 'Delete my account');
  await page.route(
    '**/me/deletion',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await enterPin(page, PIN);

  await expect(findText(page, 'Your account has been deleted.')).toBeVisible();
});

test('a customer changes their email address with a code and the PIN', async ({ openApp }) => {
  const page = await openMeTab(openApp, await createCustomer());
  const email = generateEmail();

  await findText(page, 'Change email address').click();
  await fillField(page, 'New email address', email);
  await pressButton(page, 'Send code');
  await page.getByLabel('Emailed code').waitFor();
  await fillField(page, 'Emailed code', await getEmailedCode(email));
  await pressButton(page, 'Change address');
  await enterPin(page, PIN);

  await expect(findText(page, email)).toBeVisible();
});

test('the privacy policy opens without signing in', async ({ openApp }) => {
  const page = await openMeTab(openApp);
  const policyPage = page.context().waitForEvent('page');

  await page.getByRole('link', { name: 'Privacy policy' }).click();

  await expect(await policyPage).toHaveTitle('Plait privacy policy');
});
