import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { salonDetail } from '../../support/discovery';
import { publicSettings } from '../../support/operator';
import { pressElement, renderApp } from '../../support/renderApp';

function renderSalonDetail(name) {
  const salon = { ...salonDetail.salon, name };
  return renderApp({
    route: ['SalonDetail', { salonId: 'salon-1' }],
    replies: { 'GET /settings': publicSettings, 'GET /salons/salon-1': { ...salonDetail, salon } },
  });
}

it('reports a salon in an email that holds its name and id as text', async () => {
  jest.mocked(Linking.openURL).mockResolvedValueOnce(true);
  await renderSalonDetail('Cut&cc=Co');

  await pressElement('link', 'Report this salon');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    expect.stringMatching(
      /^mailto:help@example.com\?subject=Report%20about%20Cut%26cc%3DCo&body=[^&]*salon-1$/,
    ),
  );
});

it('shows the support address when the phone has no mail app', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler'));
  await renderSalonDetail('Atelier Lune');

  await pressElement('link', 'Report this salon');

  expect(await screen.findByText(/Write to help@example.com/)).toBeOnTheScreen();
});

it('omits a link whose setting is unset', async () => {
  await renderApp({
    route: ['SignIn'],
    replies: { 'GET /settings': { ...publicSettings, supportEmail: null } },
  });

  expect(await screen.findByRole('link', { name: 'Terms' })).toBeVisible();
  expect(screen.queryByRole('link', { name: /^Contact/ })).toBeNull();
});
