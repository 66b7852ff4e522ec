import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AppProviders } from '../contexts/AppProviders';
import { createTestStore } from '../testing/createTestStore';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

const Stack = createNativeStackNavigator();

function SheetScreen({ onClose }) {
  const navigation = useNavigation();
  return (
    <BottomSheet isVisible title="Options" onClose={onClose}>
      <Button label="Leave" onPress={() => navigation.navigate('Other')} />
    </BottomSheet>
  );
}

it('closes a sheet when another screen opens', async () => {
  const onClose = jest.fn();
  render(
    <AppProviders {...await createTestStore()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Sheet">{() => <SheetScreen onClose={onClose} />}</Stack.Screen>
        <Stack.Screen name="Other">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </AppProviders>,
  );
  const leaveButton = await screen.findByRole('button', { name: 'Leave' });
  expect(onClose).not.toHaveBeenCalled();

  await act(async () => fireEvent.press(leaveButton));
  expect(onClose).toHaveBeenCalled();
});
