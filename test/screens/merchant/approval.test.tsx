import { screen } from '@testing-library/react-native';

import { createErrorReply } from '../../fakes/FakeHttpServer';
import { application, approval, publicSettings } from '../../support/operator';
import { fillField, pressButton, renderApp } from '../../support/renderApp';
import { ownerUser } from '../../support/users';

const APPLICATION_ROUTE = 'PATCH /salons/salon-1/application';

function renderDetails(fields, replies = {}) {
  return renderApp({
    user: ownerUser,
    route: ['BusinessDetails'],
    replies: {
      'GET /settings': publicSettings,
      'GET /salons/salon-1/approval': { ...approval, ...fields },
      ...replies,
    },
  });
}

it.each([
  ['pending', null, 'Send your business details'],
  ['pending', application, /^Plait Paris is checking your details/],
  ['declined', { ...application, status: 'declined', declineReason: 'Unknown' }, /“Unknown”/],
  ['approved', application, 'New details sent'],
  ['suspended', null, 'Suspended by Plait Paris'],
])('explains the status %s (case %#)', async (status, unapprovedApplication, expectedText) => {
  await renderDetails({ status, unapprovedApplication });

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('sends only the changed field', async () => {
  const { server } = await renderDetails({}, { [APPLICATION_ROUTE]: approval });

  await fillField('Legal name', 'Lune SAS');
  await pressButton('Send for approval');

  await screen.findByText('Details saved');
  expect(server.getRequests(APPLICATION_ROUTE)[0].body).toEqual({ legalName: 'Lune SAS' });
});

it('keeps the input when the server refuses the IBAN', async () => {
  const fieldErrors = { iban: 'That isn’t a valid IBAN.' };
  await renderDetails(
    {},
    { [APPLICATION_ROUTE]: createErrorReply(422, 'invalid_input', 'Invalid', { fieldErrors }) },
  );

  await fillField('IBAN', 'FR00 1234');
  await pressButton('Send for approval');

  expect(await screen.findByText(fieldErrors.iban)).toBeVisible();
  expect(screen.getByDisplayValue('FR00 1234')).toBeVisible();
});
