import {
  fillField,
  findText,
  openTab,
  pressButton,
  pressRow,
  selectOption,
} from '../support/actions';
import {
  callApi,
  createOrder,
  createBranch,
  createCustomer,
  createSalon,
  createService,
  createStylist,
  joinQueue,
  LONG_DISPLAY_NAME,
} from '../support/api';
import { captureAfterText, captureScreen } from '../support/captureScreen';
import {
  createCoupon,
  getIsoDate,
  getSalonRows,
  openCityPicker,
  openSalon,
} from '../support/discovery';
import { test } from '../support/fixtures';
import { completeVisit, issueCard } from '../support/orders';
import { createQueuedCustomer, startShift, submitQueueCode } from '../support/queue';
import { uploadCover, uploadPortrait } from '../support/salons';

const LYON_POSITION = { latitude: 45.764, longitude: 4.8357 };
const LONG_HOURS = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
  weekday,
  opensAt: '07:00',
  closesAt: '23:00',
}));

async function createLyonSalon(name, coverNumber, branch) {
  const salon = await createSalon({
    name,
    branch: { name: 'Bellecour', city: 'Lyon', hours: LONG_HOURS, ...branch },
  });
  await uploadCover(salon, salon.branch, coverNumber);
  return salon;
}

/** Returns the salon with the full menu. It is always open, so that tickets can be created. */
async function createLyonSalons() {
  const ocre = await createLyonSalon('Maison Ocre', 2, { lat: 45.767, lng: 4.8335 });
  await createService(ocre, { name: 'Short cut', memberPriceCents: 4500 });
  await createLyonSalon('Le Peigne Noir', 4, {
    lat: 45.7615,
    lng: 4.8235,
    closedDates: [0, 1].map(getIsoDate),
  });
  await createLyonSalon('Studio Sauge', 3, { lat: 45.775, lng: 4.85 });

  const lune = await createLyonSalon('Atelier Lune', 1, {
    lat: 45.7635,
    lng: 4.8435,
    phone: '04 65 71 20 27',
    hours: LONG_HOURS.map((interval) => ({ ...interval, closesAt: interval.opensAt })),
    closedDates: [getIsoDate(20)],
  });
  for (const coverNumber of [5, 6]) await uploadCover(lune, lune.branch, coverNumber);
  for (const [category, name, priceCents, durationMin] of [
    ['coloring', 'Full colour', 15000, 90],
    ['perm', 'Soft wave perm', 18000, 120],
    ['care', 'Repair treatment', 5000, 30],
  ]) {
    await createService(lune, {
      category,
      name,
      priceCents,
      memberPriceCents: priceCents * 0.8,
      durationMin,
    });
  }
  await createBranch(lune, { name: 'Vieux Port', city: 'Marseille', lat: 43.295, lng: 5.374 });
  await createCoupon(lune);
  return lune;
}

test('Home, Nearby and Salon detail', async ({ openApp }) => {
  const salon = await createLyonSalons();
  const customer = await createCustomer({ balanceCents: 34000 });
  await joinQueue(salon, await createCustomer());
  await joinQueue(salon, customer);
  await callApi(salon.owner, `PUT /branches/${salon.branch.id}`, {
    ...salon.branch,
    hours: LONG_HOURS,
  });

  const page = await openApp(customer, { geolocation: LYON_POSITION });
  await captureAfterText(page, 'Maison Ocre', 'discovery/home');
  await openTab(page, 'Nearby');
  await captureAfterText(page, '€45.00', 'discovery/nearby');
  await pressButton(page, 'Open the full map');
  await captureAfterText(page, 'Map', 'discovery/nearby-map');
  await pressButton(page, 'Back');
  await pressButton(page, 'Sort salons: Nearest');
  await captureAfterText(page, 'Lowest price', 'discovery/nearby-sort');
  await selectOption(page, 'Shortest wait');
  await captureAfterText(page, /^Within \d+ km/, 'discovery/nearby-ranked');
  await pressButton(page, 'Sort salons: Shortest wait');
  await selectOption(page, 'Nearest');
  await getSalonRows(page).nth(1).click();
  await captureAfterText(page, 'Claim', 'discovery/salon-before-scan');
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 70);
  await captureAfterText(page, 'Atelier Lune', 'discovery/salon-header');
  await findText(page, 'Vieux Port').scrollIntoViewIfNeeded();
  await captureScreen(page, 'discovery/salon-scrolled');
  await pressButton(page, 'Back');
  await fillField(page, 'Search salons', 'Barbier');
  await captureAfterText(page, 'No salons match', 'discovery/nearby-no-results');
  await openTab(page, 'Home');
  await page.context().setOffline(true);
  await captureAfterText(page, /^You’re offline/, 'discovery/home-offline');

  const guestPage = await openApp();
  await openTab(guestPage, 'Nearby');
  await openCityPicker(guestPage);
  await captureAfterText(guestPage, 'Marseille', 'discovery/nearby-cities');
  await selectOption(guestPage, 'Lyon');
  await captureAfterText(guestPage, '€45.00', 'discovery/nearby-denied');
  await getSalonRows(guestPage).first().click();
  await captureAfterText(guestPage, 'Claim', 'discovery/salon');
  await findText(guestPage, 'All hours').click();
  await captureAfterText(guestPage, 'Opening hours', 'discovery/salon-hours');
  await pressButton(guestPage, 'Close');
  await pressButton(guestPage, 'Back');
  await openTab(guestPage, 'Home');
  await captureAfterText(guestPage, 'Salons in Lyon', 'discovery/home-signed-out');
});

async function createAnnecySalon(name, coverNumber, lat) {
  const salon = await createSalon({
    name,
    branch: { name: 'Lac', city: 'Annecy', lat, lng: 6.13 },
  });
  await uploadCover(salon, salon.branch, coverNumber);
  await callApi(salon.owner, 'PATCH /me/employment', { isPublic: true });
  return salon;
}

async function createPublicStylist(salon, displayName, title) {
  const stylist = await createStylist(salon, { displayName });
  await callApi(salon.owner, `PATCH /staff/${stylist.staffId}`, { title });
  await callApi(stylist, 'PATCH /me/employment', { isPublic: true });
  await startShift(salon, stylist);
  return stylist;
}

test('stylists, a first Home and a regular’s Home', async ({ openApp }) => {
  const geolocation = { latitude: 45.9, longitude: 6.13 };
  const sauge = await createAnnecySalon('Studio Sauge', 3, 45.903);
  const lune = await createAnnecySalon('Atelier Lune', 1, 45.905);
  const ocre = await createAnnecySalon('Maison Ocre', 2, 45.908);
  const maya = await createPublicStylist(lune, 'Maya', 'Senior stylist');
  await createPublicStylist(lune, 'Lou', 'Colourist');
  await createStylist(lune, { displayName: 'Théo' });
  await uploadPortrait(maya);
  const customer = await createCustomer({ balanceCents: 34000 });
  await completeVisit(ocre, customer);
  await completeVisit(lune, customer, maya);
  await issueCard(lune, customer.id, { usesTotal: 4 });
  await createQueuedCustomer(lune, 'Hugo Petit', { preferredStaffId: maya.staffId });
  await createQueuedCustomer(ocre);
  await startShift(sauge, sauge.owner);

  const page = await openApp(customer, { geolocation });
  await captureAfterText(page, 'Shortest waits', 'discovery/home-regular');
  await pressRow(page, 'Maison Ocre');
  await captureAfterText(page, 'Stylists', 'discovery/salon-one-stylist');

  const firstPage = await openApp(await createCustomer(), { geolocation });
  await captureAfterText(firstPage, 'Shortest waits', 'discovery/home-first');
  await findText(firstPage, 'Maison Ocre · Lac').scrollIntoViewIfNeeded();
  await captureScreen(firstPage, 'discovery/home-waits');
  await selectOption(firstPage, 'Perm');
  await captureAfterText(firstPage, 'Show all salons', 'discovery/home-no-results');

  const guestPage = await openApp(null, { geolocation });
  await pressRow(guestPage, 'Atelier Lune');
  await captureAfterText(guestPage, 'Stylists', 'discovery/salon-stylists');
  await pressButton(guestPage, 'Back');
  await pressButton(guestPage, 'Scan to queue');
  await submitQueueCode(guestPage, lune.branch.queueCode);
  await findText(guestPage, 'Sign in to see every stylist').scrollIntoViewIfNeeded();
  await captureScreen(guestPage, 'queue/join-signed-out');

  const staffPage = await openApp(maya);
  await openTab(staffPage, 'Me');
  await findText(staffPage, 'Show me on the salon’s page').scrollIntoViewIfNeeded();
  await captureScreen(staffPage, 'account/staff-profile');
  await pressRow(staffPage, 'Your photo');
  await captureAfterText(staffPage, 'Remove photo', 'account/staff-photo');
});

test('long names, large amounts and no salon in range', async ({ openApp }) => {
  const salon = await createSalon({
    name: 'La Grande Maison de Coiffure et de Beauté des Frères Montgolfier',
    branch: {
      name: 'Place de la République',
      city: 'Saint-Rémy-de-Provence',
      lat: 43.79,
      lng: 4.83,
    },
  });
  await callApi(salon.owner, `PATCH /services/${salon.service.id}`, {
    name: 'Bridal styling with two rehearsals and extensions',
    priceCents: 1250000,
    memberPriceCents: 999900,
  });
  await createCoupon(salon, {
    title: 'Our twenty-fifth anniversary celebration',
    kind: 'amount_off',
    value: 125000,
  });
  const customer = await createCustomer({
    displayName: 'Marie-Charlotte de La Rochefoucauld',
    balanceCents: 200000,
  });
  await createOrder(salon, customer);
  await callApi(salon.owner, 'PATCH /me/employment', { isPublic: true });
  await createPublicStylist(salon, LONG_DISPLAY_NAME, 'Artistic director and master colourist');

  const page = await openApp(customer, { geolocation: { latitude: 64.14, longitude: -21.94 } });
  await captureAfterText(page, /^Salons in/, 'discovery/home-long');
  await openSalon(page, salon);
  await captureAfterText(page, 'Claim', 'discovery/salon-long');
  await pressButton(page, 'Back');
  await captureAfterText(page, /^No salons within/, 'discovery/nearby-out-of-range');
});
