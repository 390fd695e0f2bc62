import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { generateStations } from '../../../../dev/seed/stations';
import { createStandIns, type StandIns } from '../../../../dev/standIns/createStandIns';
import { FAKE_POSITIONS } from '../../../../dev/standIns/FakeLocation';
import { StubError } from '../../../../dev/standIns/StubApi';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { invalidateRoots } from '../../../services/query/queryRoots';
import type { Station } from '../service/stationService';
import { StationsScreen } from './StationsScreen';

jest.useFakeTimers();

const CITY_HALL: Station = {
  id: 'city-hall',
  name: 'City Hall Station',
  lat: 37.5665,
  lng: 126.978,
  address: '110 Sejong-daero, Seoul',
  hours: 'Weekdays 09:00 – 18:00',
  metrics: ['systolic', 'diastolic', 'bodyFatPct'],
};
const BUSAN: Station = {
  id: 'busan',
  name: 'Harbor Library',
  lat: 35.18,
  lng: 129.07,
  address: '1 Nuri-ro, Busan',
  hours: '',
  metrics: ['glucose'],
};

function createStandInsWith(items: Station[] = [BUSAN, CITY_HALL]): StandIns {
  const standIns = createStandIns();
  standIns.api.on('GET /stations', () => ({ items, nextCursor: null }));
  return standIns;
}

async function renderScreen(standIns = createStandInsWith()) {
  const context = await renderWithProviders(<StationsScreen />, { standIns });
  await screen.findAllByTestId('station-row');
  return context;
}

function listRowNames(): string[] {
  return screen
    .queryAllByTestId('station-row')
    .map(row => within(row).getAllByText(/./)[0].props.children);
}

function getMap() {
  return screen.getByLabelText(/^Station map/);
}

afterEach(() => jest.restoreAllMocks());

test('the list starts with the station nearest to the member', async () => {
  const standIns = createStandInsWith([CITY_HALL, BUSAN]);
  standIns.location.position = FAKE_POSITIONS.busan;

  await renderScreen(standIns);

  expect(listRowNames()).toEqual(['Harbor Library', 'City Hall Station']);
  expect(screen.getByText('490 m')).toBeOnTheScreen();
});

test('the map centers on the member', async () => {
  const standIns = createStandInsWith();
  standIns.location.position = FAKE_POSITIONS.busan;

  await renderScreen(standIns);

  expect(getMap()).toHaveAccessibleName('Station map 35.18, 129.07');
});

test('no request carries the position', async () => {
  const { standIns } = await renderScreen();

  const requests = standIns.api.requests.filter(({ route }) => route === 'GET /stations');

  expect(requests.map(({ query, body }) => ({ query, body }))).toEqual([
    { query: {}, body: undefined },
  ]);
});

test.each(['blocked', 'requestable'] as const)(
  'a location prompt that ends as %s shows an explanation with a Settings link',
  async result => {
    const standIns = createStandInsWith();
    standIns.permissions.setRequestResult('location', result);
    await renderScreen(standIns);

    fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));

    expect(screen.getByText('Location access is off')).toBeOnTheScreen();
    expect(standIns.permissions.openSettingsCount).toBe(1);
  },
);

test('without a position fix the map stays on Seoul and says why', async () => {
  const standIns = createStandInsWith();
  standIns.location.position = null;

  await renderScreen(standIns);

  expect(screen.getByText('We can’t find your location')).toBeOnTheScreen();
  expect(getMap()).toHaveAccessibleName('Station map 37.57, 126.98');
});

test('a metric filters the list and the map', async () => {
  await renderScreen();

  fireEvent.press(screen.getByRole('radio', { name: 'Glucose' }));

  expect(listRowNames()).toEqual(['Harbor Library']);
  expect(within(getMap()).queryAllByRole('button')).toEqual([]);
});

test('search works offline on the cached list', async () => {
  const { standIns } = await renderScreen();
  act(() => standIns.connectivity.setOnline(false));

  fireEvent.changeText(screen.getByPlaceholderText('Search by name or address'), 'BUSAN');

  expect(listRowNames()).toEqual(['Harbor Library']);
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
});

test('a search without matches offers all stations again', async () => {
  await renderScreen();
  fireEvent.changeText(screen.getByPlaceholderText('Search by name or address'), 'Tokyo');

  fireEvent.press(screen.getByRole('button', { name: 'Show all stations' }));

  expect(listRowNames()).toEqual(['City Hall Station', 'Harbor Library']);
});

test('a failed load can be retried', async () => {
  const standIns = createStandIns();
  standIns.api.on('GET /stations', () => {
    throw StubError.timeout();
  });
  await renderWithProviders(<StationsScreen />, { standIns });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  standIns.api.on('GET /stations', () => ({ items: [BUSAN], nextCursor: null }));

  fireEvent.press(retryButton);

  expect(await screen.findByText('Harbor Library')).toBeOnTheScreen();
});

test('the sheet of a pin leads to the member code', async () => {
  const { navigationRef } = await renderScreen();
  fireEvent.press(within(getMap()).getByRole('button', { name: 'City Hall Station' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Member code' }));

  expect(navigationRef.getCurrentRoute()?.name).toBe('MemberCode');
});

test('stations that share coordinates open as a list', async () => {
  await renderScreen(createStandInsWith([CITY_HALL, { ...CITY_HALL, id: 'annex', name: 'Annex' }]));

  fireEvent.press(within(getMap()).getByRole('button', { name: '2 stations' }));

  expect(await screen.findByText('2 stations here')).toBeOnTheScreen();
});

test('pressing a cluster zooms in until its stations separate', async () => {
  const annex = { ...CITY_HALL, id: 'annex', name: 'Annex', lng: 126.979 };
  await renderScreen(createStandInsWith([CITY_HALL, annex]));

  fireEvent.press(within(getMap()).getByRole('button', { name: '2 stations' }));

  expect(within(getMap()).getByRole('button', { name: 'Annex' })).toBeOnTheScreen();
});

test('without a map view the list stands alone', async () => {
  await renderScreen({ ...createStandInsWith(), MapView: null });

  expect(screen.queryByLabelText(/^Station map/)).toBeNull();
  expect(listRowNames()).toEqual(['City Hall Station', 'Harbor Library']);
});

test('3,000 stations mount only the visible rows and markers', async () => {
  const stations = generateStations(3000).map((station, index) => ({ ...station, id: `${index}` }));

  await renderScreen(createStandInsWith(stations));

  expect(listRowNames().length).toBeLessThan(30);
  expect(within(getMap()).getAllByRole('button').length).toBeLessThanOrEqual(100);
});

test('an unreachable server leaves the cached list under a banner', async () => {
  const { standIns, queryClient } = await renderScreen();
  standIns.api.on('GET /stations', () => {
    throw StubError.timeout();
  });

  await act(() => invalidateRoots(queryClient, ['stations']));

  expect(await screen.findByText('Can’t reach the server. Showing saved data.')).toBeOnTheScreen();
});

test('Android’s back button collapses the expanded list', async () => {
  await renderScreen();
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  fireEvent.press(screen.getByRole('button', { name: 'List' }));

  act(() =>
    addListener.mock.calls.forEach(([, listener]) => listener({ type: 'back', timeStamp: 0 })),
  );

  expect(screen.getByRole('button', { name: 'List' })).toBeOnTheScreen();
});
