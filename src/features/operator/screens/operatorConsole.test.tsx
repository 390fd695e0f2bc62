import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createStandIns, type StandIns } from '../../../../dev/standIns/createStandIns';
import { StubError } from '../../../../dev/standIns/StubApi';
import { renderApp } from '../../../../dev/testing/renderApp';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { buildUser } from '../../../../dev/testing/users';
import { navigationRef } from '../../../navigation/navigationRef';
import type { Gift, OperatorRedemption } from '../service/operatorService';
import { RedemptionQueueScreen } from './RedemptionQueueScreen';

jest.useFakeTimers();

const GIFT: Gift = {
  id: 'gift-1',
  name: { ko: '아메리카노', en: 'Americano' },
  category: 'cafe',
  cost: 1000,
  stock: 10,
  active: true,
};

const REDEMPTION: OperatorRedemption = {
  id: 'redemption-1',
  giftId: GIFT.id,
  giftName: GIFT.name,
  giftCategory: 'cafe',
  cost: 1000,
  status: 'requested',
  memberNo: '20000002',
  fulfillmentNote: null,
  createdAt: '2027-01-05T00:00:00Z',
  fulfilledAt: null,
  cancelledAt: null,
};

const NOTE_LABEL = 'Voucher code or pickup instructions';

async function pressButton(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function openGiftForm(standIns: StandIns): Promise<void> {
  await renderApp({ standIns, user: buildUser({ role: 'operator' }) });
  await act(async () => navigationRef.navigate('OperatorGiftForm', { gift: GIFT }));
}

async function renderQueue(): Promise<StandIns> {
  const standIns = createStandIns();
  standIns.api.on('GET /operator/redemptions', () => ({ items: [REDEMPTION], nextCursor: null }));
  await renderWithProviders(<RedemptionQueueScreen />, { standIns, user: { role: 'operator' } });
  return standIns;
}

test('a member has no console routes', async () => {
  await renderApp({ standIns: createStandIns(), user: buildUser() });

  const routeNames = navigationRef.getRootState()?.routeNames;

  expect(routeNames?.filter(name => name.startsWith('Operator'))).toEqual([]);
});

test('an edit sends only the changed fields, and stock as a difference', async () => {
  const standIns = createStandIns();
  standIns.api.on('PATCH /operator/gifts/{id}', () => GIFT);
  await openGiftForm(standIns);
  fireEvent.changeText(screen.getByLabelText('Price'), '1,200');
  fireEvent.changeText(screen.getByLabelText('Quantity'), '5');

  await pressButton('Save');

  expect(standIns.api.getBodies('PATCH /operator/gifts/{id}')).toEqual([
    { cost: 1200, stockDelta: 5, idempotencyKey: expect.any(String) },
  ]);
});

test('saving again after a timeout repeats the idempotency key', async () => {
  const standIns = createStandIns();
  standIns.api.on('PATCH /operator/gifts/{id}', () => {
    throw StubError.timeout();
  });
  await openGiftForm(standIns);
  fireEvent.changeText(screen.getByLabelText('Quantity'), '5');
  await pressButton('Save');
  await screen.findByText('timeout');

  await pressButton('Save');

  const [firstBody, retriedBody] = standIns.api.getBodies('PATCH /operator/gifts/{id}');
  expect(firstBody).toEqual({ stockDelta: 5, idempotencyKey: expect.any(String) });
  expect(retriedBody).toEqual(firstBody);
});

test('a save that fails offline shows the error and keeps the input', async () => {
  const standIns = createStandIns();
  await openGiftForm(standIns);
  fireEvent.changeText(screen.getByLabelText('Name in English'), 'Latte');
  act(() => standIns.connectivity.setOnline(false));

  await pressButton('Save');

  expect(await screen.findByText('network')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name in English')).toHaveDisplayValue('Latte');
});

test('leaving an unchanged form asks nothing', async () => {
  await openGiftForm(createStandIns());

  await pressButton('Back');

  expect(navigationRef.getCurrentRoute()?.name).toBe('Home');
});

test('a fulfilment cannot be sent with a blank note', async () => {
  await renderQueue();
  await pressButton('Fulfil');

  fireEvent.changeText(screen.getByLabelText(NOTE_LABEL), '   ');

  expect(screen.getByRole('button', { name: 'Send to member' })).toBeDisabled();
});

test('a fulfilment that times out keeps its note', async () => {
  const standIns = await renderQueue();
  standIns.api.on('POST /operator/redemptions/{id}/fulfill', () => {
    throw StubError.timeout();
  });
  await pressButton('Fulfil');
  fireEvent.changeText(screen.getByLabelText(NOTE_LABEL), 'CAFE-1234');

  await pressButton('Send to member');

  expect(await screen.findByText('timeout')).toBeOnTheScreen();
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('CAFE-1234');
});

test('typing a search sends one request, for the final text', async () => {
  const standIns = await renderQueue();
  const searchField = screen.getByPlaceholderText('Member number or gift');

  ['2', '20', ' 200 '].forEach(text => fireEvent.changeText(searchField, text));

  await waitFor(() => {
    const requests = standIns.api.requests.filter(({ query }) => query.query !== undefined);
    expect(requests.map(({ query }) => query)).toEqual([{ query: '200', status: 'requested' }]);
  });
});
