import { act, screen, waitFor } from '@testing-library/react-native';

import { createErrorReply } from '../../fakes/FakeHttpServer';
import { salonDetail, welcomeCoupon } from '../../support/discovery';
import { joinPreview } from '../../support/queue';
import {
  advanceTime,
  fillField,
  getCurrentRoute,
  pressButton,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import { customerUser, ownerUser } from '../../support/users';

const UNAUTHENTICATED = createErrorReply(401, 'unauthenticated');

function buildSignInReplies(user) {
  return {
    'POST /auth/code': null,
    'POST /auth/login': { accessToken: 'access-2', refreshToken: 'refresh-2', user },
    'GET /me': user,
    'PATCH /me': customerUser,
  };
}

function renderSignIn(replies) {
  return renderApp({ user: null, route: ['SignIn'], replies });
}

async function submitEmailAndCode() {
  await fillField('Email address', 'ines@example.com');
  await pressButton('Sign in');
  await fillField('Emailed code', '123456');
  await pressButton('Sign in');
}

async function expireSessionOnMeTab() {
  const app = await renderApp({ route: ['CustomerTabs', { screen: 'Me' }] });
  Object.assign(app.server.replies, {
    'GET /me': UNAUTHENTICATED,
    'POST /auth/refresh': UNAUTHENTICATED,
  });
  await act(() => app.network.setOnline(false));
  await act(() => app.network.setOnline(true));
  await screen.findByLabelText('Email address');
  return app;
}

async function expectRoute(name) {
  await waitFor(() => expect(getCurrentRoute().name).toBe(name));
}

it.each([
  ['Home', customerUser],
  ['Dashboard', ownerUser],
])('opens %s by role when no route was saved', async (expectedRoute, user) => {
  await renderSignIn(buildSignInReplies(user));

  await submitEmailAndCode();

  await expectRoute(expectedRoute);
});

it('shows a malformed email address beside its field', async () => {
  await renderSignIn();

  await fillField('Email address', 'ines');
  await pressButton('Sign in');

  expect(await screen.findByText('Enter an email address like name@example.com.')).toBeVisible();
});

it('shows the refusal of a wrong code', async () => {
  const fieldErrors = { code: 'That code is wrong.' };
  await renderSignIn({
    'POST /auth/code': null,
    'POST /auth/login': createErrorReply(409, 'invalid_code', 'Refused', { fieldErrors }),
  });

  await submitEmailAndCode();

  expect(await screen.findByText('That code is wrong.')).toBeVisible();
});

it('discards the typed code when the email address changes', async () => {
  await renderSignIn({ 'POST /auth/code': null });
  await submitEmailAndCode();

  await fillField('Email address', 'leo@example.com');
  await pressButton('Sign in');

  expect(await screen.findByLabelText('Emailed code')).toHaveDisplayValue('');
});

it('shows the account’s data on the public screen that it returns to', async () => {
  await renderApp({
    user: null,
    route: ['SalonDetail', { salonId: 'salon-1' }],
    replies: {
      ...buildSignInReplies(customerUser),
      'GET /salons/salon-1': salonDetail,
      'GET /me/coupons': [{ couponId: welcomeCoupon.id, status: 'unused' }],
    },
  });
  await pressButton('Join queue');

  await submitEmailAndCode();

  expect(await screen.findByText('Claimed')).toBeVisible();
});

it('returns to the current route after an expired session', async () => {
  const { server } = await expireSessionOnMeTab();
  Object.assign(server.replies, buildSignInReplies(customerUser));

  await submitEmailAndCode();

  await expectRoute('Me');
});

it('keeps the saved route through the first-time step and app restarts', async () => {
  const app = await expireSessionOnMeTab();
  Object.assign(app.server.replies, buildSignInReplies({ ...customerUser, displayName: '' }));

  await restartApp(app);
  await submitEmailAndCode();
  await restartApp(app);
  await fillField('Your name', 'Inès Morel');
  await pressButton('Continue');

  await expectRoute('Me');
});

it('shows the server’s reason for a forced sign-out', async () => {
  await expireSessionOnMeTab();

  expect(screen.getByText(UNAUTHENTICATED.body.message)).toBeVisible();
});

it('opens Home when another account signs in after a forced sign-out', async () => {
  const { server } = await expireSessionOnMeTab();
  Object.assign(server.replies, buildSignInReplies({ ...customerUser, id: 'user-9' }));

  await submitEmailAndCode();

  await expectRoute('Home');
});

async function requestCodeFromHome(user = customerUser) {
  const app = await renderApp({ user: null, replies: buildSignInReplies(user) });
  await pressButton('Sign in');
  await fillField('Email address', 'ines@example.com');
  await pressButton('Sign in');
  await screen.findByLabelText('Emailed code');
  return app;
}

async function submitCode(code = '123456') {
  await fillField('Emailed code', code);
  await pressButton('Sign in');
}

it('keeps the code step through an app restart', async () => {
  const app = await requestCodeFromHome();

  await restartApp(app);
  await submitCode();

  await expectRoute('Home');
  expect(app.server.getRequests('POST /auth/code')).toHaveLength(1);
});

it('removes the stored address when Sign-in is left', async () => {
  const { storage } = await requestCodeFromHome();

  await pressButton('Back');
  await advanceTime(2_000);

  expect([...storage.values.values()].join()).not.toContain('ines@example.com');
});

it('names no length for the code, which the server chooses', async () => {
  await requestCodeFromHome();

  await submitCode('1234567');

  expect(screen.getByText('Enter the code from the email.')).toBeVisible();
  expect(screen.queryByText(/digit/)).toBeNull();
});

it('accepts a 12-digit code', async () => {
  await requestCodeFromHome();

  await submitCode('123456789012');

  await expectRoute('Home');
});

it.each([
  ['Back', 'SignIn'],
  ['Not now', 'Home'],
])('signs out on "%s" in Onboarding and opens %s', async (buttonName, expectedRoute) => {
  const app = await requestCodeFromHome({ ...customerUser, displayName: '' });
  app.server.replies['POST /auth/logout'] = null;
  await submitCode();
  await expectRoute('Onboarding');

  await pressButton(buttonName);

  await expectRoute(expectedRoute);
  expect(app.secureStore.values.size).toBe(0);
});

it('lists a private stylist on the join confirmation after sign-in', async () => {
  const publicPreview = { ...joinPreview, stylists: [], hasHiddenStylists: true };
  await renderApp({
    user: null,
    route: ['JoinQueue', { queueCode: 'ABCD2345' }],
    replies: {
      ...buildSignInReplies(customerUser),
      'GET /join/ABCD2345': ({ headers }) => (headers.Authorization ? joinPreview : publicPreview),
    },
  });
  await pressButton('Sign in to see every stylist');

  await submitEmailAndCode();

  expect(await screen.findByRole('radio', { name: /Maya/ })).toBeOnTheScreen();
});
