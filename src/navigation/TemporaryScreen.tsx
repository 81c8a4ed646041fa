import { useNavigation, useRoute } from '@react-navigation/native';
import { Screen, ScreenHeader } from '../components/ui';

/** Stands for a route whose screen is not written yet. */
export function TemporaryScreen() {
  const navigation = useNavigation();
  const { name } = useRoute();
  return (
    <Screen header={<ScreenHeader onBack={navigation.goBack} title={name} />} />
  );
}
