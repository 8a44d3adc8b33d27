import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderComponent';
import { Text } from '../Text';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

jest.useFakeTimers();

it('loads a failed thumbnail again when its URI changes', () => {
  renderComponent(
    <PhotoThumbnail uri="file:///expired.jpg" accessibilityLabel="Unit 101" />,
  );
  fireEvent(screen.getByLabelText('Unit 101'), 'error');
  expect(screen.getByLabelText('Photo unavailable')).toBeOnTheScreen();

  screen.rerender(
    <PhotoThumbnail uri="file:///renewed.jpg" accessibilityLabel="Unit 101" />,
  );

  expect(screen.getByLabelText('Unit 101')).toBeOnTheScreen();
});

it('shows the details of the photo that the viewer moves to', () => {
  const photos = [
    { uri: 'file:///101.jpg', title: 'Unit 101', porterName: 'Luis O.' },
    { uri: 'file:///102.jpg', title: 'Unit 102', porterName: 'Dana R.' },
  ];
  renderComponent(
    <PhotoViewer
      photos={photos}
      initialIndex={1}
      onClose={jest.fn()}
      renderDetails={photo => <Text>{photo.porterName}</Text>}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Previous photo' }));

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  expect(screen.getByText('Luis O.')).toBeOnTheScreen();
});
