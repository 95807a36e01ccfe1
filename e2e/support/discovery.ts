import { randomUUID } from 'node:crypto';

import { fillField, openTab, selectOption } from './actions';
import { callApi } from './api';

const DAY_MS = 86_400_000;

/** Returns a name that no parallel test uses. */
export function generateName(prefix) {
  return `${prefix} ${randomUUID().slice(0, 6)}`;
}

export function getIsoDate(dayOffset) {
  return new Date(Date.now() + dayOffset * DAY_MS).toISOString().slice(0, 10);
}

export function createCoupon(salon, fields = {}) {
  return callApi(salon.owner, `POST /salons/${salon.id}/coupons`, {
    title: 'Welcome offer',
    kind: 'percent_off',
    value: 15,
    minSpendCents: 5000,
    validFrom: getIsoDate(-2),
    validTo: getIsoDate(22),
    ...fields,
  });
}

/** Locates the rows of the Nearby list. Unlike its map markers, they show hours. */
export function getSalonRows(page) {
  return page.getByRole('button', { name: /Open until|Open 24 hours|Opens |Closed this week/ });
}

export async function openCityPicker(page) {
  await page.getByRole('button', { name: /^Choose a city/ }).click();
}

export async function selectCity(page, city) {
  await openCityPicker(page);
  await selectOption(page, city);
}

export async function openSalon(page, salon) {
  await openTab(page, 'Nearby');
  await selectCity(page, salon.branch.city);
  await fillField(page, 'Search salons', salon.name);
  await getSalonRows(page).filter({ hasText: salon.name }).first().click();
}
