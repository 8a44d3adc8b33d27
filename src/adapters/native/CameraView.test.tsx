import { render, screen } from '@testing-library/react-native';
import { Camera } from 'react-native-vision-camera';
import { CameraView } from './CameraView';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  CommonResolutions: {},
  usePhotoOutput: jest.fn(),
}));

it.each([
  { isActive: true, expectedSessionCount: 1 },
  { isActive: false, expectedSessionCount: 0 },
])(
  'holds $expectedSessionCount camera sessions while isActive is $isActive',
  ({ isActive, expectedSessionCount }) => {
    render(
      <CameraView
        isActive={isActive}
        isTorchOn={false}
        accessibilityLabel="Camera"
        onReady={jest.fn()}
        onError={jest.fn()}
      />,
    );

    expect(screen.UNSAFE_queryAllByType(Camera)).toHaveLength(
      expectedSessionCount,
    );
  },
);
