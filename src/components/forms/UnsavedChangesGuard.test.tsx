import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderComponent';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

type StackParamList = { List: undefined; Form: undefined };

const Stack = createNativeStackNavigator<StackParamList>();

jest.useFakeTimers();

it.each([
  ['Keep editing', 'Form'],
  ['Discard', 'List'],
])(
  'answering "%s" to a back action ends on the %s screen',
  (buttonName, expectedRouteName) => {
    const navigation = createNavigationContainerRef<StackParamList>();
    renderComponent(
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}
      >
        <Stack.Navigator>
          <Stack.Screen name="List">{() => null}</Stack.Screen>
          <Stack.Screen name="Form">
            {() => <UnsavedChangesGuard enabled />}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>,
    );

    act(() => navigation.goBack());
    fireEvent.press(screen.getByRole('button', { name: buttonName }));
    act(() => jest.advanceTimersByTime(500));

    expect(navigation.getCurrentRoute()?.name).toBe(expectedRouteName);
  },
);
