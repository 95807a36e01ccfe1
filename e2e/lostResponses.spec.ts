import { findText } from './support/actions';
import { createCustomer, createOperator, createSalon } from './support/api';
import { generateName } from './support/discovery';
import { getApiUrl } from './support/environment';
import { expect, test } from './support/fixtures';
import { KEYED_WRITES } from './support/keyedWrites';

/**
 * Records each keyed write of `page` in `writes`. The first one sets `isDropping`, during which such
 * a write reaches the server, but the app receives no response and no socket message.
 */
async function interceptNetwork(page) {
  const network = { isDropping: false, writes: [] };
  await page.route(`${getApiUrl()}/**`, async (route) => {
    const key = route.request().headers()['idempotency-key'];
    if (!key || route.request().method() === 'GET') {
      return network.isDropping ? route.abort() : route.continue();
    }
    if (network.writes.length === 0) network.isDropping = true;
    const response = await route.fetch();
    network.writes.push({
      key,
      isOk: response.ok(),
      body: JSON.parse((await response.text()) || 'null'),
    });
    return network.isDropping ? route.abort() : route.fulfill({ response });
  });
  await page.routeWebSocket('**/ws', (socket) =>
    socket.connectToServer().onMessage((message) => network.isDropping || socket.send(message)),
  );
  await page.reload();
  return network;
}

/** Closes sheets and screens, discarding any input, until the tabs are visible. */
async function returnToTabs(page) {
  const exitButton = page.getByRole('button', { name: /^(Back|Close|Discard changes)$/ }).last();
  await expect(async () => {
    if (await exitButton.isVisible()) await exitButton.click({ timeout: 2_000 });
    await expect(page.getByRole('tab', { name: 'Me', exact: true })).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 30_000 });
}

for (const [name, write] of Object.entries(KEYED_WRITES)) {
  const { role, tag, fillForm, submitForm, getEffect = (body) => body.id } = write;

  test(
    `${name}: a retry has no second effect, and a later repeat has`,
    { tag },
    async ({ openApp }) => {
      const salon = await createSalon({ name: generateName('Lune') });
      const customer = await createCustomer();
      const data = { salon, owner: salon.owner, customer, operator: await createOperator() };
      const page = await openApp(data[role]);
      const network = await interceptNetwork(page);
      async function sendWrite() {
        const index = network.writes.length;
        await submitForm(page);
        await expect.poll(() => network.writes[index]).toMatchObject({ isOk: true });
        const { key, body } = network.writes[index];
        // A write without a response body is refused unless it replays, so its key identifies it.
        return { key, effect: body ? getEffect(body) : key };
      }

      await fillForm(page, data);
      const first = await sendWrite();
      await expect(findText(page, /^We couldn’t confirm/)).toBeVisible();
      expect(await sendWrite()).toEqual(first);
      await expect(findText(page, /^We couldn’t confirm/)).toBeVisible();

      await returnToTabs(page);
      network.isDropping = false;
      await fillForm(page, { ...data, isRepeat: true });
      expect((await sendWrite()).effect).not.toEqual(first.effect);
    },
  );
}
