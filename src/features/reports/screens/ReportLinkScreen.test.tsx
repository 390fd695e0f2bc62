import { fireEvent, screen } from '@testing-library/react-native';
import { createStandIns, type StandIns } from '../../../../dev/standIns/createStandIns';
import { StubError } from '../../../../dev/standIns/StubApi';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { buildReport } from '../../../../dev/testing/reports';
import { ReportLinkScreen } from './ReportLinkScreen';

async function renderLink(report = buildReport()): Promise<StandIns> {
  const standIns = createStandIns();
  await renderWithProviders(<ReportLinkScreen />, { standIns, routeParams: { report } });
  return standIns;
}

test('copying puts the URL alone on the clipboard', async () => {
  const standIns = await renderLink();

  fireEvent.press(screen.getByRole('button', { name: 'Copy link' }));

  expect(standIns.clipboard.text).toBe('https://example.com/shared-reports/TOKEN');
});

test('a failed revocation keeps the sheet open with its error', async () => {
  const standIns = await renderLink();
  standIns.api.on('DELETE /reports/{id}', () => {
    throw new StubError(503, 'service_unavailable');
  });

  fireEvent.press(screen.getByRole('button', { name: 'Turn off link' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Turn off' }));

  expect(await screen.findByText('service_unavailable')).toBeOnTheScreen();
  expect(screen.getByText('Turn off this link?')).toBeOnTheScreen();
});

test('an expired link has no QR code', async () => {
  await renderLink(buildReport({ expiresAt: '2020-01-01T00:00:00Z' }));

  expect(screen.getByText('This link has expired')).toBeOnTheScreen();
  expect(screen.queryByLabelText('QR code of your report link')).not.toBeOnTheScreen();
});
