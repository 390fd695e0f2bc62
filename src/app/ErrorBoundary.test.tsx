import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from '../components';
import { ErrorBoundary } from './ErrorBoundary';

afterEach(() => jest.restoreAllMocks());

describe('ErrorBoundary', () => {
  it('replaces a failed tree, and mounts it again on retry', () => {
    jest.spyOn(console, 'error').mockImplementation();
    let shouldThrow = true;
    function UnstableScreen() {
      if (shouldThrow) {
        throw new Error('render failed');
      }
      return <Text>Recovered</Text>;
    }
    render(
      <ErrorBoundary onError={jest.fn()}>
        <UnstableScreen />
      </ErrorBoundary>,
    );
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    shouldThrow = false;
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
