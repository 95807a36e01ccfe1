import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createErrorReply } from '../../fakes/FakeHttpServer';
import { salonDetail, welcomeCoupon } from '../../support/discovery';
import { waitingTicket } from '../../support/queue';
import {
  getCurrentRoute,
  navigateTo,
  pressButton,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import { customerSummary } from '../../support/wallet';

function renderSalonDetail(replies, options) {
  return renderApp({
    ...options,
    route: ['SalonDetail', { salonId: 'salon-1' }],
    replies: { 'GET /salons/salon-1': salonDetail, 'GET /me/coupons': [], ...replies },
  });
}

it('shows the number when the device cannot start the call', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No dialer'));
  await renderSalonDetail();

  await pressButton('Call the salon');

  expect(openUrl).toHaveBeenCalledWith('tel:+33199001234');
  expect(await screen.findByText('+33 1 99 00 12 34')).toBeVisible();
});

it.each([
  [20, '20 min'],
  [0, 'Free now'],
  [null, 'Not in'],
])('labels a stylist whose nextCallMin is %s as "%s"', async (nextCallMin, expectedLabel) => {
  const maya = { id: 'staff-2', displayName: 'Maya', title: 'Colourist', nextCallMin };
  const stylists = [maya, { ...maya, id: 'staff-3', displayName: 'Lou' }];
  await renderSalonDetail({ 'GET /salons/salon-1': { ...salonDetail, stylists } });

  expect(await screen.findByLabelText(`Maya, Colourist, ${expectedLabel}`)).toBeVisible();
});

it('says before sign-in that joining needs the salon’s code', async () => {
  await renderSalonDetail({}, { user: null });

  expect(await screen.findByText('Scan the code at the salon')).toBeVisible();
});

it('warns that a suspended salon takes no balance payment', async () => {
  const salon = { ...salonDetail.salon, participating: false };
  await renderSalonDetail({ 'GET /salons/salon-1': { ...salonDetail, salon } });

  expect(await screen.findByText(/isn’t taking your Plait balance/)).toBeVisible();
});

it('offers no queue for a salon without an active branch', async () => {
  await renderSalonDetail({ 'GET /salons/salon-1': { ...salonDetail, branch: null } });

  expect(await screen.findByText('This salon has no open branch at the moment.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Join queue' })).toBeNull();
});

it('links to the ticket that the user holds at the branch', async () => {
  await renderSalonDetail({
    'GET /me/summary': { ...customerSummary, activeTicket: waitingTicket },
  });

  await pressButton('Your ticket');

  expect(getCurrentRoute()).toMatchObject({ name: 'Ticket', params: { ticketId: 'ticket-1' } });
});

it('shows why a claim was refused', async () => {
  const refusal = createErrorReply(409, 'coupon_limit_reached', 'All have been claimed.');
  await renderSalonDetail({ 'POST /coupons/coupon-1/claim': refusal });

  await pressButton('Claim Welcome offer');

  expect(await screen.findByText('All have been claimed.')).toBeOnTheScreen();
});

it('keeps a claimed coupon in the Coupons tab after an offline restart', async () => {
  const userCoupon = {
    id: 'user-coupon-1',
    couponId: 'coupon-1',
    status: 'unused',
    coupon: welcomeCoupon,
  };
  const app = await renderSalonDetail({ 'GET /me/coupons': [userCoupon] });
  await screen.findByText('Claimed');

  await act(() => app.network.setOnline(false));
  await restartApp(app);
  await navigateTo('CustomerTabs', { screen: 'MemberCenter', params: { screen: 'Coupons' } });

  expect(await screen.findByText('Spend €50.00 · until 31 Jan')).toBeVisible();
  expect(screen.getByText(/Last updated/)).toBeVisible();
});
