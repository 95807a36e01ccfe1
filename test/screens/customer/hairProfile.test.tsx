import { fireEvent, screen } from '@testing-library/react-native';

import { TIMEOUT_REPLY } from '../../fakes/FakeHttpServer';
import { paidOrder } from '../../support/orders';
import { advanceTime, getCurrentRoute, pressButton, renderApp } from '../../support/renderApp';
import { FORMULA, visitNote } from '../../support/visitNotes';

const NOTES_ROUTE = 'GET /me/visit-notes';
const SHARING_ROUTE = 'PUT /me/visit-notes/note-1/sharing';
const DELETE_ROUTE = 'DELETE /me/visit-notes/note-1';

function renderHairProfile(note = visitNote, replies = {}) {
  return renderApp({
    route: ['HairProfile'],
    replies: {
      'GET /me/hair-profile': { profile: null, salons: [] },
      [NOTES_ROUTE]: { items: [{ ...note, isShared: false }], nextCursor: null },
      [SHARING_ROUTE]: null,
      [DELETE_ROUTE]: null,
      ...replies,
    },
  });
}

it('opens from the note on a receipt', async () => {
  await renderApp({
    route: ['Receipt', { orderId: 'order-1' }],
    replies: {
      'GET /orders/order-1': paidOrder,
      'GET /orders/order-1/visit-notes': { notes: [visitNote], editableVisitors: [] },
    },
  });

  await pressButton(/Maya’s note/);

  expect(getCurrentRoute().name).toBe('HairProfile');
});

it('lists the notes of a customer without a profile', async () => {
  await renderHairProfile();

  expect(await screen.findByText(FORMULA)).toBeVisible();
});

it('offers Retry instead of the empty state when the notes fail to load', async () => {
  await renderHairProfile(visitNote, { [NOTES_ROUTE]: TIMEOUT_REPLY });
  await advanceTime(10_000);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  expect(screen.queryByText('Tell your stylist once')).toBeNull();
});

it('shares one note', async () => {
  const { server } = await renderHairProfile();
  await pressButton(/Maya’s note/);

  await fireEvent(screen.getByLabelText('Share with other salons'), 'valueChange', true);
  await advanceTime(1_000);

  expect(server.getRequests(SHARING_ROUTE)[0].body).toEqual({ isShared: true });
});

it('disables the sharing switch while its request is pending', async () => {
  await renderHairProfile(visitNote, { [SHARING_ROUTE]: () => new Promise(() => {}) });
  await pressButton(/Maya’s note/);

  await fireEvent(screen.getByLabelText('Share with other salons'), 'valueChange', true);
  await advanceTime(1_000);

  // The native prop is `enabled` on Android and `disabled` on iOS.
  const { enabled, disabled } = screen.getByLabelText('Share with other salons').props;
  expect(enabled ?? !disabled).toBe(false);
});

it('has no sharing switch for a companion’s note', async () => {
  await renderHairProfile({ ...visitNote, userId: 'guest-1', customerName: 'Tom' });

  await pressButton(/For Tom/);

  expect(screen.getByRole('button', { name: 'Delete note' })).toBeVisible();
  expect(screen.queryByLabelText('Share with other salons')).toBeNull();
});

it('deletes one note after a confirmation', async () => {
  const { server } = await renderHairProfile();
  await pressButton(/Maya’s note/);

  await pressButton('Delete note');
  await pressButton('Delete note');

  expect(server.getRequests(DELETE_ROUTE)).toHaveLength(1);
});
