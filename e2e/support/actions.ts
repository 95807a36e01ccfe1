import { getEmailedCode } from './api';

/** Locates visible text. Screens below the current one stay in the DOM, but hidden. */
export function findText(page, text) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true })
    .last();
}

/** Presses the last matching button, which is the one in a sheet when a sheet is open. */
export async function pressButton(page, name) {
  await page.getByRole('button', { name, exact: true }).last().click();
}

/** Presses a row by the start of its name, which continues with the row's details. */
export async function pressRow(page, title) {
  await page
    .getByRole('button', { name: new RegExp(`^${title}`) })
    .last()
    .click();
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function selectOption(page, name) {
  await page.getByRole('radio', { name }).or(page.getByRole('checkbox', { name })).last().click();
}

export async function fillField(page, name, text) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function signInByEmail(page, email) {
  await fillField(page, 'Email address', email);
  await pressButton(page, 'Sign in');
  await page.getByLabel('Emailed code').waitFor();
  await fillField(page, 'Emailed code', await getEmailedCode(email));
  await pressButton(page, 'Sign in');
}

export async function completeOnboarding(page, displayName, role = 'I’m a customer') {
  await fillField(page, 'Your name', displayName);
  await selectOption(page, role);
  await pressButton(page, 'Continue');
}

export async function enterPin(page, pin) {
  for (const digit of pin) await pressButton(page, digit);
}

export async function waitForStoredText(page, text) {
  await page.waitForFunction((value) => sessionStorage['plait.queryCache']?.includes(value), text);
}
