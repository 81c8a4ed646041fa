import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePlatform } from '../../platform';

/** The ad between two practice sets. It draws nothing for a Premium user or once dismissed. */
export function AdPlacement() {
  const { AdSlot } = usePlatform();
  const { isPremium } = useCurrentUser();
  const navigation = useNavigation();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isPremium || isDismissed) {
    return null;
  }
  return (
    <AdSlot
      onDismiss={() => setIsDismissed(true)}
      onReport={() => navigation.navigate('Help', { topic: 'ad' })}
      onOpenPremium={() => navigation.navigate('Paywall')}
    />
  );
}
