import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorReply } from '../../fakes/FakeHttpServer';
import { pressButton, renderApp } from '../../support/renderApp';
import { stylistUser } from '../../support/users';

const SWITCH_LABEL = 'Show me on the salon’s page';

function buildUser(fields) {
  return { ...stylistUser, employment: { ...stylistUser.employment, ...fields } };
}

function isSwitchOn() {
  // The native prop is `on` on Android and `value` on iOS.
  const { on, value } = screen.getByLabelText(SWITCH_LABEL).props;
  return on ?? value;
}

/** Opens Me. A request to `route` applies `changes` to the stylist's employment. */
async function renderMe({ employment = {}, route, changes, replies } = {}) {
  const app = await renderApp({
    user: buildUser(employment),
    route: ['MerchantTabs', { screen: 'MerchantMe' }],
    photoPicker: { pickPhoto: async () => ({ uploadPart: 'content' }) },
    replies,
  });
  if (route) app.server.replies[route] = () => (app.server.replies['GET /me'] = buildUser(changes));
  return app;
}

it('saves the choice to be public', async () => {
  const { server } = await renderMe({ route: 'PATCH /me/employment', changes: { isPublic: true } });

  await fireEvent(await screen.findByLabelText(SWITCH_LABEL), 'valueChange', true);

  await waitFor(() => expect(isSwitchOn()).toBe(true));
  expect(server.getRequests('PATCH /me/employment')[0].body).toEqual({ isPublic: true });
});

it('stays public and shows the error when opting out fails', async () => {
  const failure = createErrorReply(503, 'service_unavailable', 'Try again soon.');
  await renderMe({ employment: { isPublic: true }, replies: { 'PATCH /me/employment': failure } });

  await fireEvent(await screen.findByLabelText(SWITCH_LABEL), 'valueChange', false);

  expect(await screen.findByText('Try again soon.')).toBeOnTheScreen();
  await waitFor(() => expect(isSwitchOn()).toBe(true));
});

it('offers the front desk a photo but no public listing', async () => {
  await renderMe({ employment: { isStylist: false } });

  expect(await screen.findByText('Add your photo')).toBeVisible();
  expect(screen.queryByLabelText(SWITCH_LABEL)).toBeNull();
});

it('uploads the picked photo', async () => {
  await renderMe({ route: 'PUT /me/employment/photo', changes: { photoUrl: '/photos/a.jpg' } });

  await pressButton(/Add your photo/);

  expect(await screen.findByText('Your photo')).toBeVisible();
});

it('removes the photo after a confirmation', async () => {
  await renderMe({
    employment: { photoUrl: '/photos/a.jpg' },
    route: 'DELETE /me/employment/photo',
    changes: { photoUrl: null },
  });
  await pressButton(/Your photo/);
  await pressButton('Remove photo');

  await pressButton('Remove photo');

  expect(await screen.findByText('Add your photo')).toBeVisible();
});
