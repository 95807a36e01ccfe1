import { fillField, findText, pressButton } from '../support/actions';
import { generateEmail, getEmailedCode } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('sign-in and onboarding', async ({ openApp }) => {
  const page = await openApp();
  const email = generateEmail();

  await pressButton(page, 'Sign in');
  await captureScreen(page, 'auth/sign-in');

  await fillField(page, 'Email address', email);
  await pressButton(page, 'Sign in');
  await fillField(page, 'Emailed code', '12');
  await pressButton(page, 'Sign in');
  await findText(page, 'Enter the code from the email.').waitFor();
  await captureScreen(page, 'auth/sign-in-invalid-code');

  await fillField(page, 'Emailed code', await getEmailedCode(email));
  await pressButton(page, 'Sign in');
  await fillField(page, 'Your name', 'Inès Morel');
  await captureScreen(page, 'auth/onboarding');
});
