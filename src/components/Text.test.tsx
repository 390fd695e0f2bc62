import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Text } from './Text';

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => jest.restoreAllMocks());

  test('Korean words are joined, and a screen reader gets the original text', () => {
    render(<Text>걸음 수</Text>);

    expect(screen.getByLabelText('걸음 수')).toHaveTextContent('걸\u2060음 수');
  });

  test('selectable text is unchanged, because it can be copied', () => {
    render(<Text selectable>걸음 수</Text>);

    expect(screen.getByText('걸음 수')).toBeOnTheScreen();
  });
});
