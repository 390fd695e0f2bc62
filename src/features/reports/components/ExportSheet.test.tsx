import { fireEvent, screen } from '@testing-library/react-native';
import { createStandIns } from '../../../../dev/standIns/createStandIns';
import { StubError } from '../../../../dev/standIns/StubApi';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { ExportSheet } from './ExportSheet';

jest.useFakeTimers();

test('a failed export opens nothing and keeps the sheet open', async () => {
  const standIns = createStandIns();
  standIns.api.on('POST /exports', () => {
    throw new StubError(503, 'service_unavailable');
  });
  const onClose = jest.fn();
  await renderWithProviders(<ExportSheet visible onClose={onClose} />, { standIns });

  fireEvent.press(await screen.findByText('For Excel (CSV)'));

  expect(await screen.findByText('service_unavailable')).toBeOnTheScreen();
  expect(standIns.links.openedUrls).toEqual([]);
  expect(onClose).not.toHaveBeenCalled();
});
