import { useEffect, useRef, type ReactElement } from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  type ScrollViewProps,
} from 'react-native';

/** Also reveals the counter or error below the input. */
const INPUT_MARGIN = 40;

/**
 * A ScrollView that reveals its focused input once the keyboard has opened. iOS does not do that
 * when a KeyboardAvoidingView shrinks the viewport.
 */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const viewport = useRef({ offsetY: 0, height: 0 });

  useEffect(() => {
    function revealInput(
      _x: number,
      y: number,
      _width: number,
      height: number,
    ): void {
      const minOffsetY = y + height + INPUT_MARGIN - viewport.current.height;
      if (minOffsetY > viewport.current.offsetY) {
        scrollViewRef.current?.scrollTo({ y: Math.min(minOffsetY, y) });
      }
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollViewRef.current?.getNativeScrollRef();
      if (scrollView) {
        // An input outside this view is not measured. `y` does not depend on the scroll offset.
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          scrollView,
          revealInput,
        );
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      ref={scrollViewRef}
      scrollEventThrottle={100}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        viewport.current.offsetY = nativeEvent.contentOffset.y;
      }}
    />
  );
}
