import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CREDENTIALS_KEY } from '../../../src/services/Session';
import { createFakePush } from '../../fakes/push';
import { advanceTime, getCurrentRoute, pressButton, renderApp } from '../../support/renderApp';
import { customerUser } from '../../support/users';

const ME_ROUTE = ['CustomerTabs', { screen: 'Me' }];

async function confirmInSheet(label) {
  await fireEvent.press(await screen.findByText(label));
  await fireEvent.press(screen.getAllByRole('button', { name: label }).at(-1));
}

describe('sign-out', () => {
  it('removes the credentials and the cached profile while offline', async () => {
    const { network, secureStore, storage } = await renderApp({ route: ME_ROUTE });
    await advanceTime(2_000);
    expect([...storage.values.values()].join()).toContain(customerUser.email);
    await act(() => network.setOnline(false));

    await confirmInSheet('Sign out');
    await advanceTime(2_000);

    expect(secureStore.values.has(CREDENTIALS_KEY)).toBe(false);
    expect([...storage.values.values()].join()).not.toContain(customerUser.email);
  });

  it('finishes after 3 seconds when the server hangs', async () => {
    const replies = { 'POST /auth/logout': () => new Promise(() => {}) };
    const { secureStore } = await renderApp({ route: ME_ROUTE, replies });

    await confirmInSheet('Sign out');
    await advanceTime(3_000);

    expect(secureStore.values.has(CREDENTIALS_KEY)).toBe(false);
  });

  it('revokes the push token at once and again after a reconnect', async () => {
    const { network, push } = await renderApp({ route: ME_ROUTE });
    await act(() => network.setOnline(false));

    await confirmInSheet('Sign out');
    await waitFor(() => expect(push.revokeToken).toHaveBeenCalledTimes(1));
    await act(() => network.setOnline(true));

    expect(push.revokeToken).toHaveBeenCalledTimes(2);
  });
});

describe('notifications', () => {
  const replies = { 'PUT /me/push-token': null, 'PATCH /me': customerUser };

  it('registers the token once per signed-in start', async () => {
    const { server } = await renderApp({ route: ME_ROUTE, replies });

    await fireEvent(await screen.findByLabelText('Notifications'), 'valueChange', false);
    await advanceTime(1_000);

    expect(server.getRequests('PUT /me/push-token')).toMatchObject([
      { body: { token: 'ExponentPushToken[test]' } },
    ]);
  });

  it('does not prompt at start', async () => {
    const { push } = await renderApp({ push: createFakePush({ permission: 'undetermined' }) });
    await advanceTime(1_000);

    expect(push.requestPermission).not.toHaveBeenCalled();
  });

  it('registers the token after the switch obtains the permission', async () => {
    const push = createFakePush({ permission: 'undetermined' });
    const { server } = await renderApp({ route: ME_ROUTE, replies, push });

    await fireEvent(await screen.findByLabelText('Notifications'), 'valueChange', true);

    await waitFor(() => expect(server.getRequests('PUT /me/push-token')).toHaveLength(1));
  });

  it('enables campaign notifications without changing the other setting', async () => {
    const { server } = await renderApp({ route: ME_ROUTE, replies });

    await fireEvent(await screen.findByLabelText('Offers from your salons'), 'valueChange', true);
    await advanceTime(1_000);

    expect(server.getRequests('PATCH /me')[0].body).toEqual({ campaignNotificationsEnabled: true });
  });

  it('links to Settings when the permission is denied', async () => {
    const push = createFakePush({ permission: 'denied' });
    const { openSettings } = await renderApp({ route: ME_ROUTE, push });

    await pressButton(/Allow them in Settings/);

    expect(openSettings).toHaveBeenCalled();
  });

  it('opens the ticket of the notification that launched the app', async () => {
    await renderApp({ push: createFakePush({ launchData: { ticketId: 'ticket-1' } }) });

    expect(getCurrentRoute()).toMatchObject({ name: 'Ticket', params: { ticketId: 'ticket-1' } });
  });

  it.each([
    ['Pay', { orderId: 'order-1' }],
    ['Coupons', { couponId: 'coupon-1' }],
    ['Home', { orderId: 7 }],
  ])('shows %s after a tap with the data %j', async (expectedRoute, data) => {
    const { push } = await renderApp();

    await act(() => push.tapNotification(data));

    expect(getCurrentRoute().name).toBe(expectedRoute);
  });
});

describe('a render error', () => {
  async function renderFailingScreen() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const app = await renderApp({ route: ['DeleteAccount'], replies: { 'GET /me/deletion': {} } });
    await screen.findByText('Something went wrong');
    console.error.mockRestore();
    return app;
  }

  it('is reported with the user id', async () => {
    const { crashReporter } = await renderFailingScreen();

    expect(crashReporter.setUserId).toHaveBeenLastCalledWith(customerUser.id);
    expect(crashReporter.recordError).toHaveBeenCalledWith(expect.any(TypeError));
  });

  it('offers a return to the start screen', async () => {
    await renderFailingScreen();

    await pressButton('Back to the start');

    expect(getCurrentRoute().name).toBe('Home');
  });
});
