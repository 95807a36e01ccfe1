import { screen } from '@testing-library/react-native';

import { setCurrencyCode } from '../../../src/utils/currency';
import { TIMEOUT_REPLY } from '../../fakes/FakeHttpServer';
import { renderApp, restartApp } from '../../support/renderApp';
import { walletReplies } from '../../support/wallet';

function renderWithSettings(settingsReply) {
  return renderApp({ replies: { ...walletReplies, 'GET /settings': settingsReply } });
}

it('shows the server’s currency even when its settings arrive after the balance', async () => {
  await renderWithSettings(
    () => new Promise((resolve) => setTimeout(resolve, 2_000, { currencyCode: 'GBP' })),
  );

  expect(await screen.findByText(/340\.00/)).toHaveTextContent('£340.00');
});

it('uses the stored currency after a restart without the settings', async () => {
  const app = await renderWithSettings({ currencyCode: 'GBP' });
  await screen.findByText('£340.00');
  app.server.replies['GET /settings'] = TIMEOUT_REPLY;
  // `restartApp` keeps module state, which a new process would not have.
  setCurrencyCode('USD');

  await restartApp(app);

  expect(await screen.findByText('£340.00')).toBeVisible();
});
