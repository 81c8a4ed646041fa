import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getCurrentRoute, startTestServices } from '../../dev/testing';
import { Button, DialogHost } from '../components/ui';
import { AppStack } from '../navigation/AppStack';
import { navigationRef } from '../navigation/navigationRef';
import { useLeaveGuard } from './useLeaveGuard';

function FormScreen({ navigation }) {
  const { allowLeave } = useLeaveGuard(true);
  function saveForm() {
    allowLeave();
    navigation.goBack();
  }
  return (
    <>
      <Button label="Back" onPress={navigation.goBack} />
      <Button label="Save" onPress={saveForm} />
    </>
  );
}

const screens = {
  Settings: { component: () => null },
  EditProfile: { component: FormScreen },
};

test.each([
  [['Back', 'Keep editing'], 'EditProfile'],
  [['Back', 'Discard'], 'Settings'],
  [['Save'], 'Settings'],
])(
  'pressing %j in an unsaved form ends on %s',
  async (labels, expectedRoute) => {
    await startTestServices();
    render(
      <NavigationContainer ref={navigationRef}>
        <AppStack screens={screens} initialRouteName="Settings" />
        <DialogHost />
      </NavigationContainer>,
    );
    act(() => navigationRef.navigate('EditProfile'));

    for (const name of labels) {
      await act(async () =>
        fireEvent.press(screen.getByRole('button', { name })),
      );
    }

    expect(getCurrentRoute().name).toBe(expectedRoute);
  },
);
