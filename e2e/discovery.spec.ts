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
  createCustomer,
  createOrder,
  createSalon,
  createService,
  createStylist,
  generateEmail,
  joinQueue,
} from './support/api';
import { generateName, getSalonRows, openSalon, selectCity } from './support/discovery';
import { expect, test } from './support/fixtures';
import { startShift } from './support/queue';
import { PORTRAIT_PATH } from './support/salons';

async function createCity(salonNames) {
  const city = generateName('Town');
  for (const name of salonNames) await createSalon({ name, branch: { city } });
  return city;
}

async function pressJoinQueueSignedOut(openApp) {
  const salon = await createSalon({ name: generateName('Lune') });
  const page = await openApp();
  await openSalon(page, salon);
  await pressButton(page, 'Join queue');
  return { page, salon };
}

async function expectSignedInSalonDetail(page, salon) {
  await expect(page.getByRole('button', { name: 'Scan the salon’s code' })).toBeVisible();
  await expect(page.getByRole('heading', { name: `${salon.name} · Marais` })).toBeVisible();
}

test('acceptance check 1: signing in from Join queue returns to the same salon', async ({
  openApp,
}) => {
  const customer = await createCustomer();
  const { page, salon } = await pressJoinQueueSignedOut(openApp);

  await signInByEmail(page, customer.email);

  await expectSignedInSalonDetail(page, salon);
});

test('acceptance check 1: a first-time user also returns to the same salon', async ({
  openApp,
}) => {
  const { page, salon } = await pressJoinQueueSignedOut(openApp);

  await signInByEmail(page, generateEmail());
  await completeOnboarding(page, 'Zoé Martin');

  await expectSignedInSalonDetail(page, salon);
});

test('acceptance check 12: denied location gives a city picker and an alphabetical list', async ({
  openApp,
}) => {
  const city = await createCity(['Zeta', 'alpha', 'Éclat']);
  const page = await openApp();

  await openTab(page, 'Nearby');
  await expect(page.getByText(/^Location is off/)).toBeVisible();
  await selectCity(page, city);

  await expect(getSalonRows(page)).toContainText(['alpha', 'Éclat', 'Zeta']);
});

test('typing the salon’s code enables Join queue', async ({ openApp }) => {
  const salon = await createSalon({ name: generateName('Lune') });
  const page = await openApp(await createCustomer());
  await openSalon(page, salon);
  await expect(page.getByRole('button', { name: 'Join queue' })).toBeDisabled();

  await pressButton(page, 'Scan the salon’s code');
  await fillField(page, 'Salon code', salon.branch.queueCode);
  await pressButton(page, 'Continue');
  await findText(page, 'What are you having?').waitFor();
  await pressButton(page, 'Back');

  await expect(findText(page, 'No stylist is on shift yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Join queue' })).toBeEnabled();
});

test('Nearby sorts and filters the salons around the user', async ({ openApp }) => {
  const createSalonAt = async (name, lat) => {
    const salon = await createSalon({ name, branch: { city: 'Brest', lat, lng: -4.48 } });
    await startShift(salon, salon.owner);
    return salon;
  };
  await joinQueue(await createSalonAt('Busy', 48.391), await createCustomer());
  await createSalonAt('Idle', 48.394);
  await createService(await createSalonAt('Cheap', 48.399), {
    name: 'Scalp care',
    category: 'care',
    memberPriceCents: 2000,
  });
  const page = await openApp(null, { geolocation: { latitude: 48.39, longitude: -4.48 } });

  await openTab(page, 'Nearby');
  await expect(getSalonRows(page)).toContainText([
    'Busy · Marais110 m',
    'Idle · Marais450 m',
    'Cheap · Marais1 km',
  ]);

  await pressButton(page, 'Sort salons: Nearest');
  await selectOption(page, 'Shortest wait');
  await expect(getSalonRows(page)).toContainText(['Idle', 'Cheap', 'Busy']);

  await pressButton(page, 'Sort salons: Shortest wait');
  await selectOption(page, 'Lowest price');
  await expect(getSalonRows(page)).toContainText(['Cheap', 'Busy', 'Idle']);

  await openTab(page, 'Home');
  await selectOption(page, 'Care');
  await pressButton(page, 'See all');
  await expect(page.getByRole('tab', { name: 'Nearby', selected: true })).toBeVisible();
  await expect(getSalonRows(page)).toHaveText([/Cheap/]);
});

test('a salon name with markup and an emoji shows as typed', async ({ openApp }) => {
  const name = '</script>"${1+1} 💇';
  const city = await createCity([name]);
  const page = await openApp();

  await openTab(page, 'Nearby');
  await selectCity(page, city);

  await expect(getSalonRows(page).getByText(`${name} · Marais`, { exact: true })).toBeVisible();
});

test('a signed-out visitor sees only the stylist who opts in, with their photo', async ({
  openApp,
}) => {
  const salon = await createSalon({ name: generateName('Lune') });
  const stylist = await createStylist(salon);
  await startShift(salon, stylist);
  const staffPage = await openApp(stylist);
  await openTab(staffPage, 'Me');
  const [fileChooser] = await Promise.all([
    staffPage.waitForEvent('filechooser'),
    pressRow(staffPage, 'Add your photo'),
  ]);
  await fileChooser.setFiles(PORTRAIT_PATH);
  await findText(staffPage, 'Your photo').waitFor();
  await Promise.all([
    staffPage.waitForResponse('**/me/employment'),
    staffPage.getByRole('switch', { name: 'Show me on the salon’s page' }).click(),
  ]);

  const page = await openApp();
  await openSalon(page, salon);

  await expect(findText(page, 'Maya')).toBeVisible();
  await expect(findText(page, 'Free now')).toBeVisible();
  await expect(page.getByText('Camille')).toHaveCount(0);
  const { photoUrl } = (await callApi(stylist, 'GET /me')).employment;
  await expect(page.locator(`img[src$="${photoUrl}"]`)).not.toHaveJSProperty('naturalWidth', 0);
});

test('Home lists a visited salon with its wait and the last stylist', async ({ openApp }) => {
  const salon = await createSalon({ name: generateName('Lune') });
  const customer = await createCustomer();
  await createOrder(salon, customer);
  await joinQueue(salon, await createCustomer());
  const page = await openApp(customer);

  await pressRow(page, `${salon.name} · Marais Camille is in · Last visit \\w+ 45 min`);

  await expectSignedInSalonDetail(page, salon);
});
