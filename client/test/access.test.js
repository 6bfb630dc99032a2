import { expect, it, jest } from '@jest/globals';
import { watchIncomingLinks } from '@/platform/links';
import { keepSignedIn, launchApp, OWNER, screen, startStandIn } from './app';

jest.mock('@/platform/links');

async function launchAsSalesperson(url) {
  const role = { name: 'Sales', isOwner: false, permissions: { proposals: { view: true, create: true } } };
  startStandIn({ 'GET /me': { ...OWNER, role } });
  keepSignedIn();
  await launchApp({ url });
}

it.each(['/settings/workspace', '/settings/modules', '/settings/roles/new'])(
  'refuses %s to a role without settings',
  async (url) => {
    await launchAsSalesperson(url);
    expect(screen.getByText('Your role does not allow this.')).toBeOnTheScreen();
  },
);

it('offers a proposal on Home to someone who may not invoice', async () => {
  await launchAsSalesperson('/');
  expect(screen.getByRole('button', { name: 'New proposal' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New invoice' })).toBeNull();
});

it('offers a member the invitation to a further workspace', async () => {
  watchIncomingLinks.mockImplementationOnce((onPath) => void onPath('/join?code=1'));
  await launchAsSalesperson('/join?code=1');
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('1');
});
