import { act, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import '../i18n';
import { Sheet } from './Sheet';

const ANIMATION_TIMEOUT_MS = 1000;

function TwoSheets({ visibleTitles }: { visibleTitles: string[] }): ReactElement {
  return (
    <>
      {['First', 'Second'].map(title => (
        <Sheet key={title} title={title} visible={visibleTitles.includes(title)} onClose={() => {}}>
          {null}
        </Sheet>
      ))}
    </>
  );
}

function countPresentedModals(): number {
  return screen.UNSAFE_getAllByType(Modal).filter(modal => modal.props.visible).length;
}

async function finishAnimations(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(ANIMATION_TIMEOUT_MS));
}

beforeEach(async () => {
  jest.useFakeTimers();
  render(<TwoSheets visibleTitles={['First']} />);
  await finishAnimations();
});
afterEach(() => jest.useRealTimers());

test('a sheet is not presented over an open one', async () => {
  screen.rerender(<TwoSheets visibleTitles={['First', 'Second']} />);
  await finishAnimations();

  expect(countPresentedModals()).toBe(1);
  expect(screen.getByText('First')).toBeOnTheScreen();
});

test('a sheet is not presented during the exit animation of another', () => {
  screen.rerender(<TwoSheets visibleTitles={['Second']} />);

  expect(countPresentedModals()).toBe(1);
});

test('a waiting sheet is presented once the open one is hidden', async () => {
  screen.rerender(<TwoSheets visibleTitles={['Second']} />);
  await finishAnimations();

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('a sheet that is unmounted while open blocks no other', async () => {
  screen.unmount();
  render(<TwoSheets visibleTitles={['Second']} />);
  await finishAnimations();

  expect(screen.getByText('Second')).toBeOnTheScreen();
});
