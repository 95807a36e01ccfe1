import {
  completeOnboarding,
  fillField,
  findText,
  pressButton,
  pressRow,
  selectOption,
  signInByEmail,
} from '../support/actions';
import {
  createBranch,
  createCustomer,
  createSalon,
  createService,
  createStylist,
  generateEmail,
  joinQueue,
} from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import {
  A4_VIEWPORT,
  fillInterval,
  fillServiceForm,
  inviteStylist,
  printPoster,
  uploadCover,
} from '../support/salons';

const LONG_BRANCH_NAME = 'Saint-Germain-des-Prés et Jardin du Luxembourg';
const SERVICES = [
  { name: 'Short cut', priceCents: 4500, memberPriceCents: 3600, durationMin: 25 },
  { category: 'coloring', name: 'Full colour', priceCents: 15000, memberPriceCents: 12000 },
  {
    category: 'coloring',
    name: 'Bridal balayage with extensions and a full-day styling session',
    priceCents: 1250000,
    memberPriceCents: 1099900,
    durationMin: 450,
  },
  { category: 'perm', name: 'Soft wave perm', active: false },
];

async function captureWithText(page, text, name) {
  await findText(page, text).scrollIntoViewIfNeeded();
  await captureScreen(page, `salons/${name}`);
}

async function createThreeBranchSalon() {
  const salon = await createSalon();
  const bastille = await createBranch(salon, { name: 'Bastille', address: '4 Rue du Peigne' });
  await createBranch(salon, { name: LONG_BRANCH_NAME, address: '112 Boulevard des Boucles' });
  for (const coverNumber of [1, 2, 3, 4]) await uploadCover(salon, salon.branch, coverNumber);
  await uploadCover(salon, bastille, 5);
  return salon;
}

test('joining and creating a salon', async ({ openApp }) => {
  const email = generateEmail();
  const page = await openApp();
  await pressButton(page, 'Sign in');
  await signInByEmail(page, email);
  await completeOnboarding(page, 'Camille', 'Join a salon');
  await captureWithText(page, 'No invitation yet', 'join-empty');

  await inviteStylist(await createSalon(), email);
  await pressButton(page, 'Check again');
  await captureWithText(page, 'Join the team', 'join');

  await selectOption(page, 'Create a salon');
  await fillField(page, 'Salon name', 'Maison Ocre');
  await captureScreen(page, 'salons/create');

  await pressButton(page, 'Create salon');
  await pressButton(page, 'Services');
  await captureWithText(page, 'Add your first service', 'services-empty');
  await pressButton(page, 'Add service');
  await captureWithText(page, 'Service name', 'service-form-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Tax');
  await captureWithText(page, 'Tax number', 'tax');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Branches');
  await captureWithText(page, 'Add your first branch', 'branches-empty');
  await pressButton(page, 'Rename salon');
  await captureWithText(page, 'Salon name', 'rename');
  await pressButton(page, 'Back');

  await pressButton(page, 'Add branch');
  await pressButton(page, 'Save');
  await pressButton(page, 'Use my location');
  await captureWithText(page, 'Open Settings', 'branch-form-invalid');
});

test('services', async ({ openApp }) => {
  const salon = await createSalon();
  for (const service of SERVICES) await createService(salon, service);
  const page = await openApp(salon.owner);
  await pressButton(page, 'Services');
  await captureWithText(page, 'Short cut', 'services');

  await pressRow(page, 'Soft wave perm');
  await captureWithText(page, 'Reactivate', 'service-deactivated');
  await pressButton(page, 'Back');

  await pressRow(page, 'Short cut');
  await fillServiceForm(page, { memberPrice: '90' });
  await pressButton(page, 'Save');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'salons/service-form-invalid');

  await pressButton(page, 'Back');
  await captureWithText(page, 'Discard your changes?', 'discard');
  await pressButton(page, 'Keep editing');

  await pressButton(page, 'Remove service');
  await page.context().setOffline(true);
  await captureWithText(page, 'Remove Short cut?', 'service-remove-offline');
});

test('searching a long list of services', async ({ openApp }) => {
  const salon = await createSalon();
  for (const style of ['Blow-dry', 'Layered cut', 'Restyle']) {
    for (const length of ['short', 'medium', 'long']) {
      await createService(salon, { name: `${style}, ${length} hair` });
    }
  }
  const page = await openApp(salon.owner);
  await pressButton(page, 'Services');
  await fillField(page, 'Search services', 'long');
  await captureWithText(page, 'Cut · 3', 'services-search');
  await fillField(page, 'Search services', 'beard');
  await captureWithText(page, 'No service matches', 'services-no-results');
});

test('staff', async ({ openApp }) => {
  const salon = await createThreeBranchSalon();
  await createStylist(salon, { displayName: 'Maya', isCashier: true });
  await createStylist(salon, { displayName: 'Théo' });
  await createStylist(salon, { displayName: 'Marie-Charlotte de la Rochefoucauld' });
  await inviteStylist(salon, 'lou.fontaine@example.com');
  const page = await openApp(salon.owner);
  await pressButton(page, 'Staff');
  await captureWithText(page, 'Invited', 'staff');

  await findText(page, 'Invited').click();
  await captureWithText(page, 'Send again', 'invitation');
  await pressButton(page, 'Revoke invitation');
  await captureWithText(page, 'Revoke this invitation?', 'invitation-revoke');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');

  await pressRow(page, 'Camille');
  await captureWithText(page, /^As the owner/, 'staff-form-owner');
  await pressButton(page, 'Back');

  await pressRow(page, 'Maya');
  await captureWithText(page, 'Works at', 'staff-form');
  await pressButton(page, 'Back');

  await pressButton(page, 'Invite staff');
  await fillField(page, 'Email address', salon.owner.email);
  await pressButton(page, 'Send invitation');
  await captureWithText(page, 'This person is already on your team.', 'invite-refused');
});

test('branches, photos and the queue code', async ({ openApp }) => {
  const page = await openApp((await createThreeBranchSalon()).owner);
  await pressRow(page, 'Switch branch');
  await selectOption(page, LONG_BRANCH_NAME);
  await pressRow(page, 'Switch branch');
  await captureWithText(page, 'All branches', 'branch-switcher');
  await pressButton(page, 'Manage branches');
  await captureWithText(page, 'Add branch', 'branches');

  await pressButton(page.getByRole('group', { name: LONG_BRANCH_NAME }), 'Photos');
  await captureWithText(page, 'Show customers around', 'photos-empty');
  await pressButton(page, 'Back');

  const branchCard = page.getByRole('group', { name: 'Marais' });
  await pressButton(branchCard, 'Photos');
  await captureWithText(page, 'Cover photo', 'photos');
  await pressButton(page, 'Photo 2');
  await captureWithText(page, 'Make this the cover', 'photo');
  await pressButton(page, 'Remove photo');
  await captureWithText(page, 'Remove this photo?', 'photo-remove');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(branchCard, 'Queue code');
  await captureWithText(page, 'Print poster', 'queue-code');
  await pressButton(page, 'Replace code');
  await captureWithText(page, 'Replace this code?', 'queue-code-replace');
  await pressButton(page, 'Cancel');
  const poster = await printPoster(page);
  await poster.setViewportSize(A4_VIEWPORT);
  await poster.screenshot({ path: 'screenshots/salons/poster.png' });
});

test('the branch form', async ({ openApp }) => {
  const salon = await createSalon({ branch: { phone: '01 99 00 12 34' } });
  await joinQueue(salon, await createCustomer());
  const page = await openApp(salon.owner);
  await pressButton(page, 'Branches');
  await pressRow(page, 'Marais');
  await captureWithText(page, 'Branch name', 'branch-form');

  await pressRow(page, '48.8589, 2.3622');
  await captureWithText(page, 'Time zone', 'branch-form-position');
  await pressRow(page, 'Time zone');
  await fillField(page, 'Search by city or country', 'spain');
  await captureWithText(page, 'Madrid', 'time-zone');
  await pressButton(page, 'Close');

  await pressRow(page, 'Monday');
  await fillInterval(page, '09:00', '17:00');
  await pressButton(page, 'Copy to all days');
  await pressRow(page, 'Friday');
  await pressButton(page, 'Add hours');
  await fillInterval(page, '18:00', '02:00');
  await captureWithText(page, 'Closes the next day', 'day-hours');
  await pressButton(page, 'Done');

  await pressRow(page, 'Add closed dates');
  await captureWithText(page, 'Close for 1 day', 'closed-dates');
  await pressButton(page, 'Close for 1 day');
  await captureWithText(page, 'Remove branch', 'branch-form-hours');

  await pressButton(page, 'Remove branch');
  await pressButton(page, 'Remove branch');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'salons/branch-remove-refused');
});

test('overlapping hours', async ({ openApp }) => {
  const page = await openApp((await createSalon()).owner);
  await pressButton(page, 'Branches');
  await pressRow(page, 'Marais');
  await pressRow(page, 'Monday');
  await pressButton(page, 'Add hours');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await captureWithText(page, /overlaps Monday/, 'branch-form-overlap');
});

test('an invitation whose email was refused', async ({ openApp }) => {
  const salon = await createSalon();
  const invitation = await inviteStylist(salon, 'lou.fontaine@example.com');
  const page = await openApp(salon.owner);
  await page.route(`**/salons/${salon.id}/invitations`, async (route) =>
    route.fulfill({
      response: await route.fetch(),
      json: [{ ...invitation, hasDeliveryFailed: true }],
    }),
  );
  await pressButton(page, 'Staff');
  await findText(page, 'Email not sent').click();
  await captureWithText(page, /^We couldn’t send the email/, 'invitation-undelivered');
});
