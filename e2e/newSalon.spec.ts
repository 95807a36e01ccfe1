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
import { generateEmail } from './support/api';
import { expect, test } from './support/fixtures';
import { fillBranchAddress, fillInterval, fillServiceForm } from './support/salons';

async function signUp(page, email, displayName, role) {
  await pressButton(page, 'Sign in');
  await signInByEmail(page, email);
  await completeOnboarding(page, displayName, role);
}

test('a new email address reaches a first paid order through the screens alone', async ({
  openApp,
}) => {
  const stylistEmail = generateEmail();
  const ownerPage = await openApp(null, { geolocation: { latitude: 48.853, longitude: 2.369 } });
  const stylistPage = await openApp();

  await test.step('the owner creates a salon', async () => {
    await signUp(ownerPage, generateEmail(), 'Camille', 'Create a salon');
    await fillField(ownerPage, 'Salon name', 'Maison Ocre');
    await pressButton(ownerPage, 'Create salon');
  });

  await test.step('the owner adds a branch that is always open', async () => {
    await pressRow(ownerPage, 'Add branch');
    await fillBranchAddress(ownerPage, 'Bastille');
    await pressButton(ownerPage, 'Use my location');
    await expect(findText(ownerPage, '48.853, 2.369')).toBeVisible();
    await pressRow(ownerPage, 'Monday');
    await fillInterval(ownerPage, '00:00', '00:00');
    await pressButton(ownerPage, 'Copy to all days');
    await pressButton(ownerPage, 'Save');
    await expect(findText(ownerPage, '1 of 4 done')).toBeVisible();
  });

  await test.step('the owner adds a service and invites a stylist', async () => {
    await pressRow(ownerPage, 'Add service');
    await fillServiceForm(ownerPage, { name: 'Short cut', price: '80', memberPrice: '60' });
    await pressButton(ownerPage, 'Save');
    await expect(findText(ownerPage, '2 of 4 done')).toBeVisible();
    await pressRow(ownerPage, 'Invite staff');
    await fillField(ownerPage, 'Email address', stylistEmail);
    await pressButton(ownerPage, 'Send invitation');
    await expect(findText(ownerPage, 'Sending the invitation')).toBeVisible();
    await openTab(ownerPage, 'Queue');
  });

  await test.step('the stylist joins and serves a walk-in', async () => {
    await signUp(stylistPage, stylistEmail, 'Maya', 'Join a salon');
    await pressButton(stylistPage, 'Join the team at Maison Ocre');
    await pressButton(stylistPage, 'Walk-in');
    await fillField(stylistPage, 'Name', 'Odile');
    await selectOption(stylistPage, 'Short cut');
    await pressButton(stylistPage, 'Add to the queue');
    await pressRow(stylistPage, 'Call');
    await selectOption(stylistPage, 'Maya');
    await pressButton(stylistPage, 'Call with Maya');
    await pressRow(stylistPage, 'Serve');
    await pressRow(stylistPage, 'Complete');
  });

  await test.step('the stylist takes payment at the counter', async () => {
    await pressButton(stylistPage, 'Cash');
    await pressButton(stylistPage, 'Record €80.00 as paid');
    await expect(findText(stylistPage, 'Paid')).toBeVisible();
  });

  await openTab(ownerPage, 'Dashboard');
  await expect(findText(ownerPage, '€80.00')).toBeVisible();
});
