import { fireEvent, screen } from '@testing-library/react-native';
import { createStandIns } from '../../../../dev/standIns/createStandIns';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { buildScore } from '../../../../dev/testing/results';
import type { Schemas } from '../../../services/api/types';
import { ScoreBreakdownScreen } from './ScoreBreakdownScreen';

const HIGH = { band: 'high', score: 30, bodyAgeEffect: 2 } as const;

function renderBreakdown(
  overrides: Partial<Schemas['Score']>,
): ReturnType<typeof renderWithProviders> {
  const standIns = createStandIns();
  standIns.api.on('GET /score', () => buildScore(overrides));
  return renderWithProviders(<ScoreBreakdownScreen />, { standIns });
}

test('a component shows its date, value, band and effect on body age', async () => {
  await renderBreakdown({
    components: [
      {
        ...HIGH,
        type: 'bloodPressure',
        value: 150,
        diastolic: 95,
        measuredAt: '2025-03-10T09:12:00',
      },
    ],
  });

  expect(await screen.findByTestId('component-bloodPressure')).toHaveTextContent(
    'Blood pressure · 10 Mar 2025150/95 mmHgHighScore 30 · Body age +2 years',
  );
});

test.each<[Schemas['ScoreComponent'], string]>([
  [{ ...HIGH, type: 'steps', value: 2000, deviation: 'below' }, 'Too few'],
  [{ ...HIGH, type: 'sleep', value: 300, deviation: 'below' }, 'Too short'],
  [{ ...HIGH, type: 'sleep', value: 660, deviation: 'above' }, 'Too long'],
])('%j is labelled %j and not High', async (component, expected) => {
  await renderBreakdown({ components: [component] });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.queryByText('High')).toBeNull();
});

test('seven high components explain the body age limit', async () => {
  const components = buildScore().missingComponents.map(type => ({ ...HIGH, type, value: 1 }));
  await renderBreakdown({
    index: 30,
    bodyAge: 57,
    components,
    missingComponents: [],
    improvement: { type: 'bmi', index: 40, bodyAge: 53 },
  });

  expect(await screen.findByText(/When all seven items are in the high range/)).toBeOnTheScreen();
});

test('an underweight member is not told to eat less', async () => {
  await renderBreakdown({
    index: 77,
    bodyAge: 40,
    components: [{ type: 'bmi', band: 'low', score: 30, value: 17, bodyAgeEffect: 0 }],
    improvement: { type: 'bmi', index: 100, bodyAge: 39 },
  });

  expect(await screen.findByText(/Eat regular, balanced meals/)).toBeOnTheScreen();
});

test('an index without a possible improvement says that all is normal', async () => {
  await renderBreakdown({ index: 100, bodyAge: 39 });

  expect(await screen.findByText('Everything is in the normal range')).toBeOnTheScreen();
});

test.each([
  [/Sleep/, 'Devices'],
  [/Fasting glucose/, 'ManualEntry'],
])('the missing component %s leads to %s', async (name, expected) => {
  const { navigationRef } = await renderBreakdown({});

  fireEvent.press(await screen.findByRole('button', { name }));

  expect(navigationRef.getCurrentRoute()?.name).toBe(expected);
});
