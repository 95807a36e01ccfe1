import {
  completeOnboarding,
  fillField,
  findText,
  openTab,
  pressButton,
  pressRow,
  selectOption,
  signInByEmail,
} from './support/actions';
import {
  callApi,
  createOrder,
  createBranch,
  createCustomer,
  createSalon,
  createStylist,
  generateEmail,
} from './support/api';
import { writeCameraFrame } from './support/camera';
import { expect, test } from './support/fixtures';
import {
  fillBranchAddress,
  fillInterval,
  fillServiceForm,
  getCoverPath,
  inviteStylist,
  printPoster,
} from './support/salons';

async function openNewServiceForm(openApp, salon) {
  const page = await openApp(salon.owner);
  await pressButton(page, 'Services');
  await pressButton(page, 'Add service');
  return page;
}

test('acceptance check 3: a customer sees both prices of a new service', async ({ openApp }) => {
  // Far from the other tests' salons, so that this one is the nearest.
  const salon = await createSalon({
    name: 'Salon Boréal',
    branch: { city: 'Lille', lat: 50.6292, lng: 3.0573 },
  });
  const ownerPage = await openNewServiceForm(openApp, salon);
  await fillServiceForm(ownerPage, { name: 'Short cut', price: '80.00', memberPrice: '60.00' });
  await pressButton(ownerPage, 'Save');
  await expect(findText(ownerPage, 'Short cut')).toBeVisible();
  // The default service has the same two prices.
  await callApi(salon.owner, `DELETE /services/${salon.service.id}`);

  const page = await openApp(await createCustomer(), {
    geolocation: { latitude: 50.6292, longitude: 3.0573 },
  });
  await openTab(page, 'Nearby');
  await pressRow(page, 'Salon Boréal');

  await expect(findText(page, 'Short cut')).toBeVisible();
  await expect(page.getByRole('group', { name: /^Member price/ })).toHaveText('€60.00€80.00');
});

test('acceptance check 4: a member price above the price is refused', async ({ openApp }) => {
  const salon = await createSalon();
  const page = await openNewServiceForm(openApp, salon);

  await fillServiceForm(page, { price: '80.00', memberPrice: '90.00' });
  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText(
    'The member price can’t be higher than the standard price.',
  );
  await expect(page.getByRole('textbox', { name: 'Member price' })).toHaveValue('90.00');
  expect(await callApi(salon.owner, `GET /salons/${salon.id}/services`)).toHaveLength(1);
});

test('a save whose response is lost is confirmed without a retry', async ({ openApp }) => {
  const salon = await createSalon();
  const page = await openNewServiceForm(openApp, salon);
  await fillServiceForm(page);
  await page.route('**/services', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await pressButton(page, 'Save');

  await findText(page, 'Service saved').waitFor();
  const services = await callApi(salon.owner, `GET /salons/${salon.id}/services`);
  expect(services.filter(({ name }) => name === 'Short cut')).toHaveLength(1);
});

test('a service with an order is deactivated and can be reactivated', async ({ openApp }) => {
  const salon = await createSalon();
  await createOrder(salon, await createCustomer());
  const page = await openApp(salon.owner);
  await pressButton(page, 'Services');

  await pressRow(page, 'Cut and blow-dry');
  await pressButton(page, 'Remove service');
  await pressButton(page, 'Remove service');
  await expect(findText(page, 'Deactivated · 1')).toBeVisible();

  await pressRow(page, 'Cut and blow-dry');
  await pressButton(page, 'Reactivate');
  await expect(findText(page, 'Cut and blow-dry is active again')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(findText(page, 'Cut · 1')).toBeVisible();
});

test('a branch is saved with split overnight hours, a time zone and closed dates', async ({
  openApp,
}) => {
  const salon = await createSalon();
  const page = await openApp(salon.owner);
  await pressButton(page, 'Branches');
  await pressButton(page, 'Add branch');

  await fillBranchAddress(page, 'Jardins');
  await pressRow(page, 'No position yet');
  await fillField(page, 'Latitude', '-23,5614');
  await fillField(page, 'Longitude', '-46.6559');
  await pressRow(page, 'Time zone');
  await fillField(page, 'Search by city or country', 'são paulo');
  await selectOption(page, 'Sao Paulo');
  await pressRow(page, 'Friday');
  await fillInterval(page, '09:00', '12:00');
  await pressButton(page, 'Add hours');
  await fillInterval(page, '18:00', '02:00');
  await pressButton(page, 'Copy to all days');
  await pressRow(page, 'Sunday');
  await page.getByRole('switch', { name: 'Open on this day' }).click();
  await pressButton(page, 'Done');
  await pressRow(page, 'Add closed dates');
  await page.getByLabel('From', { exact: true }).fill('2099-12-31');
  await page.getByLabel('To', { exact: true }).fill('2100-01-01');
  await pressButton(page, 'Close for 2 days');
  await pressButton(page, 'Save');

  await expect(findText(page, 'Jardins')).toBeVisible();
  const [, branch] = await callApi(salon.owner, `GET /salons/${salon.id}/branches`);
  expect(branch).toMatchObject({
    lat: -23.5614,
    lng: -46.6559,
    timeZone: 'America/Sao_Paulo',
    closedDates: ['2099-12-31', '2100-01-01'],
    hours: [1, 2, 3, 4, 5, 6].flatMap((weekday) => [
      { weekday, opensAt: '09:00', closesAt: '12:00' },
      { weekday, opensAt: '18:00', closesAt: '02:00' },
    ]),
  });
});

test('the selected branch is remembered after a restart', async ({ openApp }) => {
  const salon = await createSalon();
  await createBranch(salon, { name: 'Bastille' });
  const page = await openApp(salon.owner);

  await pressRow(page, 'Switch branch');
  await selectOption(page, 'Bastille');
  await page.waitForFunction(() => JSON.stringify(sessionStorage).includes('branchSelection'));
  await page.reload();

  await expect(page.getByRole('button', { name: 'Switch branch' })).toContainText('Bastille');
});

test('a photo is added and removed', async ({ openApp }) => {
  const page = await openApp((await createSalon()).owner);
  await pressButton(page, 'Branches');
  await pressButton(page, 'Photos');

  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Add photo'),
  ]);
  await fileChooser.setFiles(getCoverPath(1));
  await pressButton(page, 'Cover photo');
  await pressButton(page, 'Remove photo');
  await pressButton(page, 'Remove photo');

  await expect(findText(page, 'Show customers around')).toBeVisible();
});

test('the poster printed after a replacement opens the join confirmation', async ({ openApp }) => {
  const salon = await createSalon({ name: 'Cut <b>&</b> Co' });
  const ownerPage = await openApp(salon.owner);
  await pressButton(ownerPage, 'Queue code');
  const previousCode = await ownerPage.getByTestId('short-code').innerText();
  await pressButton(ownerPage, 'Replace code');
  await pressButton(ownerPage, 'Replace code');
  await expect(ownerPage.getByTestId('short-code')).not.toHaveText(previousCode);

  const poster = await printPoster(ownerPage);
  await expect(poster.getByRole('heading', { name: 'Cut <b>&</b> Co' })).toBeVisible();
  const cameraFramePath = await writeCameraFrame(poster.getByRole('img'));
  const page = await openApp(await createCustomer(), { cameraFramePath });
  await pressButton(page, 'Scan to queue');

  await expect(page.getByRole('checkbox', { name: 'Cut and blow-dry' })).toBeVisible();
});

test('a revoked invitation leaves the staff list', async ({ openApp }) => {
  const salon = await createSalon();
  await inviteStylist(salon, generateEmail());
  const page = await openApp(salon.owner);
  await pressButton(page, 'Staff');

  await findText(page, 'Invited').click();
  await pressButton(page, 'Revoke invitation');
  await pressButton(page, 'Revoke invitation');

  await expect(findText(page, 'Invitation revoked')).toBeVisible();
  await expect(findText(page, 'Invited')).toBeHidden();
});

test('a removed stylist loses the salon screens', async ({ openApp }) => {
  const salon = await createSalon();
  const stylistPage = await openApp(await createStylist(salon));
  await expect(findText(stylistPage, 'Marais')).toBeVisible();
  const page = await openApp(salon.owner);

  await pressButton(page, 'Staff');
  await pressRow(page, 'Maya');
  await pressButton(page, 'Remove from team');
  await pressButton(page, 'Remove from team');

  await expect(findText(page, 'Team · 1')).toBeVisible();
  await expect(findText(stylistPage, 'You’re not on a salon’s team')).toBeVisible();
});

test('a user with no invitation sees their email address and continues as a customer', async ({
  openApp,
}) => {
  const email = generateEmail();
  const page = await openApp();
  await pressButton(page, 'Sign in');
  await signInByEmail(page, email);
  await completeOnboarding(page, 'Maya', 'Join a salon');

  await expect(page.getByText(`Ask the salon’s owner to invite ${email}.`)).toBeVisible();
  await pressButton(page, 'Continue as a customer');

  await expect(page.getByRole('button', { name: 'Scan to queue' })).toBeVisible();
});
