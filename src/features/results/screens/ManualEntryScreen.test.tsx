import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createStandIns, type StandIns } from '../../../../dev/standIns/createStandIns';
import { StubError } from '../../../../dev/standIns/StubApi';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { buildSession } from '../../../../dev/testing/results';
import type { Schemas } from '../../../services/api/types';
import { ManualEntryScreen } from './ManualEntryScreen';

const RULES: Schemas['MeasurementTypeRule'][] = [
  { type: 'systolic', unit: 'mmHg', decimals: 0, minimum: 60, maximum: 260 },
  { type: 'diastolic', unit: 'mmHg', decimals: 0, minimum: 30, maximum: 160 },
  { type: 'height', unit: 'cm', decimals: 1, minimum: 100, maximum: 230 },
];

async function renderEntry(): ReturnType<typeof renderWithProviders> {
  const standIns = createStandIns();
  standIns.api.on('GET /measurement-types', () => ({ items: RULES, nextCursor: null }));
  standIns.api.on('POST /measurement-sessions', () => buildSession({ id: 'saved-session' }));
  const result = await renderWithProviders(<ManualEntryScreen />, { standIns });
  await screen.findByLabelText('Systolic');
  return result;
}

async function submitFields(textsByLabel: Record<string, string>): Promise<void> {
  Object.entries(textsByLabel).forEach(([label, text]) =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
}

function listSentSessions({ api }: StandIns): Schemas['NewMeasurementSession'][] {
  return api.getBodies('POST /measurement-sessions') as Schemas['NewMeasurementSession'][];
}

function failSaving({ api }: StandIns): void {
  api.on('POST /measurement-sessions', () => {
    throw StubError.timeout();
  });
}

test.each(['172,5', ' 172.5 ', '１７２.５'])(
  'a height typed as %j is sent as 172.5 cm',
  async text => {
    const { standIns } = await renderEntry();

    await submitFields({ Height: text });

    expect(listSentSessions(standIns)).toMatchObject([
      { source: 'manual', items: [{ type: 'height', value: 172.5, unit: 'cm' }] },
    ]);
  },
);

test.each<[Record<string, string>, string]>([
  [{}, 'Enter at least one value.'],
  [{ Height: 'tall' }, 'Enter a number.'],
  [{ Height: '230.1' }, 'Enter 100 to 230.'],
  [{ Systolic: '120' }, 'Enter both numbers.'],
  [{ Systolic: '90', Diastolic: '90' }, 'Must be lower than systolic.'],
])('%j is refused with %j', async (textsByLabel, expected) => {
  const { standIns } = await renderEntry();

  await submitFields(textsByLabel);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(listSentSessions(standIns)).toEqual([]);
});

test('correcting systolic clears the error beside diastolic', async () => {
  await renderEntry();
  await submitFields({ Systolic: '70', Diastolic: '90' });
  await screen.findByText('Must be lower than systolic.');

  await act(async () => fireEvent.changeText(screen.getByLabelText('Systolic'), '170'));

  expect(screen.queryByText('Must be lower than systolic.')).toBeNull();
});

test('a time that does not exist is refused', async () => {
  await renderEntry();
  fireEvent.press(screen.getByRole('tab', { name: 'Earlier' }));

  await submitFields({ Height: '172', Time: '2460' });

  expect(await screen.findByText('Enter a time such as 07:30.')).toBeOnTheScreen();
});

test('an earlier time is sent as that local time', async () => {
  const { standIns } = await renderEntry();
  fireEvent.press(screen.getByRole('tab', { name: 'Earlier' }));

  await submitFields({ Height: '172', Time: '0000' });

  expect(new Date(listSentSessions(standIns)[0].measuredAt).toTimeString()).toMatch(/^00:00:00/);
});

test('a saved entry opens its detail', async () => {
  const { navigationRef } = await renderEntry();

  await submitFields({ Height: '172' });

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'SessionDetail',
      params: { sessionId: 'saved-session' },
    }),
  );
});

test('a failed save shows its error and keeps the input', async () => {
  const { standIns } = await renderEntry();
  failSaving(standIns);

  await submitFields({ Height: '172' });

  expect(await screen.findByText('timeout')).toBeOnTheScreen();
  expect(screen.getByLabelText('Height')).toHaveDisplayValue('172');
});

test('a retry has the same id until the input changes', async () => {
  const { standIns } = await renderEntry();
  failSaving(standIns);

  await submitFields({ Height: '172' });
  await submitFields({ Height: '172' });
  await submitFields({ Height: '173' });

  const [first, retry, edited] = listSentSessions(standIns);
  expect(retry.id).toBe(first.id);
  expect(edited.id).not.toBe(first.id);
});
