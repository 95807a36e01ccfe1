import { readFile } from 'node:fs/promises';

import { fillField, pressButton } from './actions';
import { callApi } from './api';

export const A4_VIEWPORT = { width: 794, height: 1123 };
export const PORTRAIT_PATH = 'server/dev/demo/portrait.jpg';

export async function fillServiceForm(
  page,
  { name = 'Short cut', price = '80.00', memberPrice = '60.00' } = {},
) {
  await fillField(page, 'Service name', name);
  await fillField(page, 'Standard price', price);
  await fillField(page, 'Member price', memberPrice);
}

export async function fillBranchAddress(page, name) {
  await fillField(page, 'Branch name', name);
  await fillField(page, 'Address', '4 Rue du Peigne');
  await fillField(page, 'City', 'Paris');
}

/** Sets the times of the last interval in the open hours sheet. */
export async function fillInterval(page, opensAt, closesAt) {
  await page.getByLabel('Opens', { exact: true }).last().fill(opensAt);
  await page.getByLabel('Closes', { exact: true }).last().fill(closesAt);
}

export async function printPoster(page) {
  const [poster] = await Promise.all([
    page.waitForEvent('popup'),
    pressButton(page, 'Print poster'),
  ]);
  await poster.getByRole('img', { name: 'Queue QR code' }).waitFor();
  return poster;
}

export function getCoverPath(coverNumber) {
  return `server/dev/covers/salon-${coverNumber}.jpg`;
}

async function uploadPhoto(account, route, path) {
  const body = new FormData();
  body.append('file', new Blob([await readFile(path)]), 'photo.jpg');
  return callApi(account, route, body);
}

export function uploadCover(salon, branch, coverNumber) {
  return uploadPhoto(salon.owner, `POST /branches/${branch.id}/photos`, getCoverPath(coverNumber));
}

export function uploadPortrait(stylist) {
  return uploadPhoto(stylist, 'PUT /me/employment/photo', PORTRAIT_PATH);
}

export function inviteStylist(salon, email) {
  return callApi(salon.owner, `POST /salons/${salon.id}/invitations`, {
    email,
    title: 'Stylist',
    branchIds: [salon.branch.id],
  });
}
