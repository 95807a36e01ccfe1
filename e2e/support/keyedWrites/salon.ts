import { randomUUID } from 'node:crypto';

import { fillField, findText, openTab, pressButton, pressRow } from '../actions';
import { callApi, createCustomer } from '../api';
import { chooseImportFile, createGuest, issueMemberCode, openNewGuest } from '../members';
import { fillBranchAddress, fillServiceForm } from '../salons';

async function openSection(page, section, action) {
  await openTab(page, 'Dashboard');
  await pressButton(page, section);
  await pressButton(page, action);
}

export const SALON_WRITES = {
  startImport: {
    role: 'owner',
    async fillForm(page) {
      await openTab(page, 'Members');
      await pressButton(page, 'Import');
      await chooseImportFile(page, ['Name,Note', `Odile ${randomUUID()},Mornings`]);
      await pressButton(page, 'Continue');
    },
    submitForm: (page) => pressButton(page, 'Confirm import'),
  },
  addWalkIn: {
    role: 'owner',
    async fillForm(page) {
      await openTab(page, 'Queue');
      await pressButton(page, 'Walk-in');
      await fillField(page, 'Name', 'Odile');
      await findText(page, 'Cut and blow-dry').click();
    },
    submitForm: (page) => pressButton(page, 'Add to the queue'),
  },
  createGuest: {
    role: 'owner',
    async fillForm(page) {
      await openTab(page, 'Members');
      await pressButton(page, 'Add a guest');
      await fillField(page, 'Name', 'Odile');
    },
    submitForm: (page) => pressButton(page, 'Save'),
    getEffect: (member) => member.userId,
  },
  mergeGuests: {
    role: 'owner',
    async fillForm(page, { salon }) {
      const duplicate = await createGuest(salon, { displayName: randomUUID() });
      await openNewGuest(page, salon);
      await pressRow(page, 'Merge guests');
      await pressRow(page, duplicate.displayName);
    },
    submitForm: (page) => pressButton(page, 'Merge'),
    getEffect: (member) => member.userId,
  },
  linkGuest: {
    role: 'owner',
    async fillForm(page, { salon }) {
      await openNewGuest(page, salon);
      await pressRow(page, 'Link to their app');
      await fillField(page, 'Member code', await issueMemberCode(await createCustomer()));
      await pressButton(page, 'Continue');
    },
    submitForm: (page) => pressButton(page, 'Link guest'),
    getEffect: (member) => member.userId,
  },
  createBranch: {
    role: 'owner',
    async fillForm(page) {
      await page.context().grantPermissions(['geolocation']);
      await page.context().setGeolocation({ latitude: 48.853, longitude: 2.369 });
      await openSection(page, 'Branches', 'Add branch');
      await fillBranchAddress(page, 'Bastille');
      await pressButton(page, 'Use my location');
      await findText(page, '48.853, 2.369').waitFor();
    },
    submitForm: (page) => pressButton(page, 'Save'),
  },
  createService: {
    role: 'owner',
    async fillForm(page, { salon, owner }) {
      // Two services cannot have one name.
      const [service] = await callApi(owner, `GET /salons/${salon.id}/services`);
      await callApi(owner, `DELETE /services/${service.id}`);
      await openSection(page, 'Services', 'Add service');
      await fillServiceForm(page);
    },
    submitForm: (page) => pressButton(page, 'Save'),
  },
  createCoupon: {
    role: 'owner',
    async fillForm(page) {
      await openSection(page, 'Marketing', 'Create coupon');
      await fillField(page, 'Title', 'Winter');
      await fillField(page, 'Discount', '10');
    },
    submitForm: (page) => pressButton(page, 'Save'),
  },
};
