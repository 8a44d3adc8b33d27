import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { FormScrollView } from './FormScrollView';

/** Opens the keyboard in a viewport 300 high, for an input 100 high at `inputY`. */
function showKeyboard(inputY: number): void {
  const inputRef = createRef<TextInput>();
  render(
    <FormScrollView testID="form">
      <TextInput ref={inputRef} />
    </FormScrollView>,
  );
  const input = inputRef.current!;
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  jest.spyOn(ScrollView.prototype, 'getNativeScrollRef').mockReturnValue(input);
  jest
    .spyOn(input, 'measureLayout')
    .mockImplementation((_, onMeasured) => onMeasured(0, inputY, 360, 100));

  fireEvent(screen.getByTestId('form'), 'layout', {
    nativeEvent: { layout: { height: 300 } },
  });
  DeviceEventEmitter.emit('keyboardDidShow', {});
}

beforeEach(() => jest.clearAllMocks());

it('scrolls an input that the keyboard covers into view', () => {
  showKeyboard(500);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 340 });
});

it('does not scroll for an input that stays visible', () => {
  showKeyboard(100);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
