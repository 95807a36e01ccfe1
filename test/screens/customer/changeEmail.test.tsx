import { screen } from '@testing-library/react-native';

import { createErrorReply } from '../../fakes/FakeHttpServer';
import { fillField, pressButton, renderApp } from '../../support/renderApp';
import { customerUser } from '../../support/users';
import { customerSummary, enterPin, walletReplies } from '../../support/wallet';

const NEW_EMAIL = 'new@example.com';

function renderChangeEmail(replies) {
  return renderApp({
    route: ['ChangeEmail'],
    replies: {
      ...walletReplies,
      'POST /me/email/code': null,
      'PUT /me/email': { ...customerUser, email: NEW_EMAIL },
      ...replies,
    },
  });
}

async function submitEmailAndCode() {
  await fillField('New email address', NEW_EMAIL);
  await pressButton('Send code');
  await fillField('Emailed code', '123456');
  await pressButton('Change address');
}

it('sends the address, the code and the PIN in one request', async () => {
  const { server } = await renderChangeEmail();

  await submitEmailAndCode();
  await enterPin('246810');

  expect(server.getRequests('PUT /me/email').map(({ body }) => body)).toEqual([
    { email: NEW_EMAIL, code: '123456', pin: '246810' },
  ]);
});

it('asks for no PIN when the account has none', async () => {
  await renderChangeEmail({ 'GET /me/summary': { ...customerSummary, hasPin: false } });

  await submitEmailAndCode();

  expect(await screen.findByText('Your email address is changed.')).toBeOnTheScreen();
});

it('closes the PIN sheet and shows invalid_code in the form', async () => {
  const message = 'That code is wrong.';
  const refusal = createErrorReply(409, 'invalid_code', message, {
    fieldErrors: { code: message },
  });
  await renderChangeEmail({ 'PUT /me/email': refusal });

  await submitEmailAndCode();
  await enterPin('246810');

  expect(await screen.findByText(message)).toBeVisible();
  expect(screen.queryByText('Enter your payment password')).toBeNull();
});

it('is disabled after a PIN reset', async () => {
  await renderChangeEmail({ 'GET /wallet/overview': { limitedUntil: '2027-01-12T09:00:00Z' } });

  await screen.findByText(/Address changes are paused/);

  expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
});
