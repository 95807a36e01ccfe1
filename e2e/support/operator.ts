import { fillField, pressButton, pressRow } from './actions';
import { callApi, createOperator, createSalon } from './api';
import { openOperatorScreen } from './reports';

export const APPLICATION = {
  legalName: 'Lune Coiffure SARL',
  registrationNumber: '812 345 678',
  phone: '01 99 00 12 34',
  iban: 'FR76 9999 9000 0100 0000 0001 279',
};

export async function openOperatorRow(openApp, title) {
  const page = await openApp(await createOperator());
  await openOperatorScreen(page);
  await pressRow(page, title);
  return page;
}

export async function fillApplicationForm(page) {
  await fillField(page, 'Legal name', APPLICATION.legalName);
  await fillField(page, 'Registration number', APPLICATION.registrationNumber);
  await fillField(page, 'Phone', APPLICATION.phone);
  await fillField(page, 'IBAN', APPLICATION.iban);
}

export async function findCustomer(page, email) {
  await fillField(page, 'Customer’s email address', email);
  await pressButton(page, 'Find customer');
}

/** Returns a salon with an approved bank account. For a test tagged `@counter`. */
export async function createApprovedSalon(operator, name) {
  const salon = await createSalon({ name });
  const approval = await callApi(salon.owner, `PATCH /salons/${salon.id}/application`, APPLICATION);
  const route = `POST /operator/applications/${approval.unapprovedApplication.id}/approve`;
  await callApi(operator, route, { creditLimitCents: 100_000 });
  return salon;
}

export async function completeCounterTopup(salon, customer, amountCents) {
  const { code } = await callApi(customer, 'POST /wallet/topup', { amountCents });
  await callApi(salon.owner, `POST /branches/${salon.branch.id}/topups/confirm`, { code });
}
