import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function pressTwice(intervalMs: number): void {
  fireEvent.press(screen.getByRole('button'));
  act(() => jest.advanceTimersByTime(intervalMs));
  fireEvent.press(screen.getByRole('button'));
}

test.each([
  ['a double tap acts once', {}, 150, 1],
  ['two separate taps act twice', {}, 1000, 2],
  ['a repeatable button counts a double tap twice', { repeatable: true }, 150, 2],
  ['a loading button ignores taps', { loading: true }, 1000, 0],
])('%s', (_description, props, intervalMs, expectedCallCount) => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...props} />);

  pressTwice(intervalMs);

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});

test('taps are ignored while the action is pending', () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Button label="Save" onPress={onPress} />);

  pressTwice(5000);

  expect(onPress).toHaveBeenCalledTimes(1);
});
