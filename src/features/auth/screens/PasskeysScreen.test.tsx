import { fireEvent, screen } from '@testing-library/react-native';
import { createStandIns } from '../../../../dev/standIns/createStandIns';
import { StubError } from '../../../../dev/standIns/StubApi';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { PasskeysScreen } from './PasskeysScreen';

jest.useFakeTimers();

test('removing a passkey that is already gone takes it off the list', async () => {
  const standIns = createStandIns();
  const passkey = { id: 'key', isSynced: true, createdAt: '2027-01-09T03:00:00Z' };
  standIns.api.on('GET /me/passkeys', () => ({ items: [passkey] }));
  standIns.api.on('DELETE /me/passkeys/{id}', () => {
    throw new StubError(404, 'not_found');
  });
  await renderWithProviders(<PasskeysScreen />, { standIns });
  fireEvent.press(await screen.findByRole('button', { name: /^Remove the passkey/ }));
  standIns.api.on('GET /me/passkeys', () => ({ items: [] }));

  fireEvent.press(screen.getByRole('button', { name: 'Remove passkey' }));

  expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
});
