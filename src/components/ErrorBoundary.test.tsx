import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from './ErrorBoundary';

afterEach(() => jest.restoreAllMocks());

test('Try again renders content that failed before', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  let shouldFail = true;
  function Content() {
    if (shouldFail) throw new Error('the render failed');
    return <Text>Recovered</Text>;
  }
  await render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  shouldFail = false;
  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
