import { pressButton } from '../support/actions';
import { callApi, createCustomer, LONG_DISPLAY_NAME } from '../support/api';
import { captureAfterText } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { createSalonWithCreditLimit, openCounterTopup, submitTopupCode } from '../support/wallet';

test('taking a top-up', { tag: '@counter' }, async ({ openApp }) => {
  const salon = await createSalonWithCreditLimit(50_000);
  const largeTopup = await callApi(await createCustomer(), 'POST /wallet/topup', {
    amountCents: 200_000,
  });
  const customer = await createCustomer({ displayName: LONG_DISPLAY_NAME });
  const topup = await callApi(customer, 'POST /wallet/topup', { amountCents: 10_000 });
  const page = await openApp(salon.owner);

  await page.context().grantPermissions(['camera']);
  await openCounterTopup(page);
  await submitTopupCode(page, largeTopup.code);
  await captureAfterText(page, /more than the salon can still take/, 'counter/refused');
  await submitTopupCode(page, topup.code);
  await captureAfterText(page, 'Take payment', 'counter/review');
  await pressButton(page, 'Confirm €100.00 by bank card');
  await captureAfterText(page, 'Top-up confirmed', 'counter/confirmed');
});
