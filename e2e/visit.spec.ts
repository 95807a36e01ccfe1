import {
  completeOnboarding,
  enterPin,
  findText,
  pressButton,
  selectOption,
  signInByEmail,
} from './support/actions';
import { createSalon, createStylist, generateEmail, PIN } from './support/api';
import { writeCameraFrame } from './support/camera';
import { expect, test } from './support/fixtures';

test('a visit runs from sign-in and a QR scan to the receipt', async ({ openApp }) => {
  const stylist = await createStylist(await createSalon());

  const staffPage = await openApp();
  const cameraFramePath = await test.step('the stylist signs in and shows the code', async () => {
    await pressButton(staffPage, 'Sign in');
    await signInByEmail(staffPage, stylist.email);
    await pressButton(staffPage, 'Queue code');
    const framePath = await writeCameraFrame(staffPage.getByRole('img', { name: /QR code/ }));
    await pressButton(staffPage, 'Back');
    return framePath;
  });

  const customerPage = await openApp(null, { cameraFramePath });
  await test.step('a new customer signs in and tops up', async () => {
    await pressButton(customerPage, 'Sign in');
    await signInByEmail(customerPage, generateEmail());
    await completeOnboarding(customerPage, 'Inès Morel');
    await pressButton(customerPage, 'Top up');
    await pressButton(customerPage, 'Set payment password');
    await enterPin(customerPage, PIN + PIN);
    await selectOption(customerPage, '€200');
    await pressButton(customerPage, 'Top up €200.00');
    await pressButton(customerPage, 'Done');
  });

  await test.step('the customer scans the code and joins', async () => {
    await pressButton(customerPage, 'Scan to queue');
    await pressButton(customerPage, 'Join queue');
    await expect(customerPage.getByTestId('ticket-number')).toHaveText('1');
  });

  await test.step('the stylist calls the customer', async () => {
    await pressButton(staffPage, 'Call number 1');
    await selectOption(staffPage, 'Maya');
    await pressButton(staffPage, 'Call with Maya');
    await expect(findText(customerPage, 'Maya is ready for you')).toBeVisible();
  });

  await test.step('the stylist serves, completes and sends the order', async () => {
    await pressButton(staffPage, 'Serve');
    await pressButton(staffPage, 'Complete');
    await pressButton(staffPage, 'Send bill · €60.00');
    await expect(findText(staffPage, 'Unpaid')).toBeVisible();
  });

  await test.step('the customer pays', async () => {
    await pressButton(customerPage, /€60\.00 to pay/);
    await pressButton(customerPage, 'Pay €60.00');
    await enterPin(customerPage, PIN);
  });

  await expect(customerPage.getByRole('heading', { name: 'Receipt' })).toBeVisible();
  await expect(findText(staffPage, 'Paid')).toBeVisible();
});
