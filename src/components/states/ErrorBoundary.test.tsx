import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderComponent';
import { Text } from '../Text';
import { ErrorBoundary } from './ErrorBoundary';

it('remounts a subtree that threw when Retry is pressed', () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) {
      throw new Error('render failed');
    }
    return <Text>Recovered</Text>;
  }
  renderComponent(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
