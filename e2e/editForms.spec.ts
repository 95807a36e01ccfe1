import {
  fillField,
  findText,
  openTab,
  pressButton,
  pressRow,
  selectOption,
} from './support/actions';
import {
  callApi,
  createCustomer,
  createOrder,
  createSalon,
  createService,
  createStylist,
  getEmailedCode,
  joinQueue,
} from './support/api';
import { createCoupon } from './support/discovery';
import { expect, test } from './support/fixtures';
import { createGuest } from './support/members';
import { APPLICATION } from './support/operator';
import { addVisitNote, VISIT_NOTE_LABEL } from './support/orders';

function createTextEdit(name, text) {
  return {
    applyEdit: (page) => fillField(page, name, text),
    expectEdit: (page) =>
      expect(page.getByRole('textbox', { name, exact: true })).toHaveValue(text),
  };
}

function createChoiceEdit(name, role = 'radio') {
  return {
    applyEdit: (page) => selectOption(page, name),
    expectEdit: (page) => expect(page.getByRole(role, { name })).toBeChecked(),
  };
}

function createSwitchOffEdit(name) {
  return {
    applyEdit: (page) => page.getByRole('switch', { name }).click(),
    expectEdit: (page) => expect(page.getByRole('switch', { name })).not.toBeChecked(),
  };
}

/** Returns the owner of a new salon, after `addRecord(salon)`. */
async function createOwner(addRecord) {
  const salon = await createSalon();
  await addRecord?.(salon);
  return salon.owner;
}

async function importCardHolder({ id, owner }) {
  const csv = 'Name,Service,Visits Left,Expire On\nOdile,Cut and blow-dry,4,2037-04-03\n';
  const body = new FormData();
  body.append('file', new Blob([csv]), 'clients.csv');
  const { id: importId } = await callApi(owner, `POST /salons/${id}/imports`, body);
  await expect
    .poll(() => callApi(owner, `GET /salons/${id}/imports/${importId}`))
    .toMatchObject({ status: 'succeeded' });
}

async function openMember(page, name) {
  await openTab(page, 'Members');
  await pressRow(page, name);
}

// A form with one field has no `secondEdit`: the second device saves it unchanged.
// A sheet copies its parent's live data, so it is reopened once the parent shows `savedText`.
const FORMS = {
  branch: {
    createAccount: () => createOwner(),
    openParent: (page) => pressButton(page, 'Branches'),
    openForm: (page) => page.getByRole('button', { name: /Rue des Tresses/ }).click(),
    firstEdit: createTextEdit('Phone (optional)', '01 23 45 67 89'),
    secondEdit: createTextEdit('Average visit in minutes', '45'),
  },
  service: {
    createAccount: () => createOwner(),
    openParent: (page) => pressButton(page, 'Services'),
    openForm: (page) => pressRow(page, 'Cut and'),
    firstEdit: createTextEdit('Standard price', '95.00'),
    secondEdit: createTextEdit('Service name', 'Cut and finish'),
  },
  tax: {
    createAccount: () => createOwner(),
    openParent: (page) => pressButton(page, 'Services'),
    openForm: (page) => pressButton(page, 'Tax'),
    firstEdit: createTextEdit('Tax number', 'FR40303265045'),
    secondEdit: createTextEdit('Tax included in your prices', '20'),
  },
  staff: {
    createAccount: () => createOwner((salon) => createStylist(salon, { isCashier: true })),
    openParent: (page) => pressButton(page, 'Staff'),
    openForm: (page) => page.getByRole('button', { name: /Maya/ }).click(),
    firstEdit: createSwitchOffEdit('Cashier'),
    secondEdit: createTextEdit('Job title', 'Colourist'),
  },
  coupon: {
    createAccount: () => createOwner(createCoupon),
    openParent: (page) => pressButton(page, 'Marketing'),
    openForm: (page) => pressRow(page, 'Edit W'),
    firstEdit: createTextEdit('Discount', '20'),
    secondEdit: createTextEdit('Title', 'Winter offer'),
  },
  'salon name': {
    createAccount: () => createOwner(),
    openParent: (page) => pressButton(page, 'Branches'),
    openForm: (page) => pressButton(page, 'Rename salon'),
    firstEdit: createTextEdit('Salon name', 'Atelier Soleil'),
  },
  guest: {
    createAccount: () => createOwner((salon) => createGuest(salon, { displayName: 'Odile' })),
    openParent: (page) => openMember(page, 'Odile'),
    openForm: (page) => pressButton(page, 'Edit'),
    firstEdit: createTextEdit('Note', 'Allergic to PPD'),
    secondEdit: createTextEdit('Name', 'Odile Blanc'),
  },
  'member note': {
    createAccount: () => createOwner(async (salon) => joinQueue(salon, await createCustomer())),
    openParent: (page) => openMember(page, 'Inès Morel'),
    openForm: (page) => pressButton(page, 'Edit'),
    firstEdit: createTextEdit('Note', 'Allergic to PPD'),
  },
  profile: {
    createAccount: () => createCustomer(),
    openParent: (page) => openTab(page, 'Me'),
    openForm: (page) => pressButton(page, 'Edit profile'),
    firstEdit: createTextEdit('Phone number (optional)', '06 12 34 56 78'),
    secondEdit: createTextEdit('Your name', 'Inès Durand'),
  },
  'hair profile': {
    createAccount: async () => {
      const customer = await createCustomer();
      await callApi(customer, 'PUT /me/hair-profile', { length: 'long', scalp: 'dry' });
      return customer;
    },
    openParent: async (page) => {
      await openTab(page, 'Me');
      await pressRow(page, 'Hair profile');
    },
    openForm: (page) => pressButton(page, 'Edit hair profile'),
    firstEdit: createTextEdit('Colouring notes (optional)', 'No ammonia'),
    secondEdit: createChoiceEdit('Short'),
  },
  'visit note': {
    createAccount: () =>
      createOwner(async (salon) =>
        addVisitNote(salon, await createOrder(salon, await createCustomer())),
      ),
    openParent: async (page) => {
      await openTab(page, 'Checkout');
      await pressButton(page, /Inès Morel.*Unpaid/);
    },
    openForm: (page) => pressRow(page, 'Camille’s note'),
    firstEdit: createTextEdit(VISIT_NOTE_LABEL, 'Roots 7N'),
    savedText: 'Roots 7N',
  },
  ticket: {
    createAccount: () =>
      createOwner(async (salon) => {
        await createService(salon, { name: 'Fringe trim' });
        await joinQueue(salon, await createCustomer());
      }),
    openParent: (page) => openTab(page, 'Queue'),
    openForm: async (page) => {
      await pressRow(page, '1 Inès Morel');
      await pressButton(page, 'Edit ticket');
    },
    firstEdit: createChoiceEdit('Fringe trim', 'checkbox'),
    secondEdit: createChoiceEdit('Camille'),
    savedText: /asks for Camille/,
  },
  'imported card': {
    createAccount: () => createOwner(importCardHolder),
    openParent: (page) => openMember(page, 'Odile'),
    openForm: (page) => pressButton(page, 'Correct this service card'),
    firstEdit: createSwitchOffEdit('Set an expiry date'),
    secondEdit: createTextEdit('Visits left', '7'),
  },
  'business details': {
    createAccount: () =>
      createOwner(async ({ id, owner }) => {
        await callApi(owner, `POST /salons/${id}/application/code`);
        const code = await getEmailedCode(owner.email);
        await callApi(owner, `PATCH /salons/${id}/application`, { ...APPLICATION, code });
      }),
    openParent: (page) => openTab(page, 'Me'),
    openForm: (page) => pressRow(page, 'Business details'),
    firstEdit: createTextEdit('Legal name', 'Lune SAS'),
    secondEdit: createTextEdit('Registration number', '900 100 200'),
  },
};

function getSaveButton(page) {
  return page.getByRole('button', { name: /^(Save|Send for approval)$/ });
}

async function openFormOnDevice(page, form) {
  await form.openParent(page);
  await form.openForm(page);
  await getSaveButton(page).waitFor();
  return page;
}

async function saveEdit(page, edit) {
  await edit?.applyEdit(page);
  await getSaveButton(page).click();
  await expect(getSaveButton(page)).toBeHidden();
}

for (const [name, form] of Object.entries(FORMS)) {
  test(`the ${name} form reopens with the changes of both devices`, async ({ openApp }) => {
    const account = await form.createAccount();
    const firstDevice = await openFormOnDevice(await openApp(account), form);
    const secondDevice = await openFormOnDevice(await openApp(account), form);

    await saveEdit(firstDevice, form.firstEdit);
    await saveEdit(secondDevice, form.secondEdit);
    if (form.savedText) await findText(firstDevice, form.savedText).waitFor();
    await form.openForm(firstDevice);

    await form.firstEdit.expectEdit(firstDevice);
    await form.secondEdit?.expectEdit(firstDevice);
  });
}
