import { Button, StyleSheet, Text, View } from 'react-native';

import type { AdSlotProps } from '../../src/platform';

export function PlaceholderAdSlot({ onDismiss, onReport }: AdSlotProps) {
  return (
    <View style={styles.slot}>
      <Text style={styles.label}>Ad placeholder</Text>
      <Button title="Report ad" color="#5C5849" onPress={onReport} />
      <Button title="Dismiss ad" color="#5C5849" onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { gap: 8, padding: 16, borderRadius: 20, backgroundColor: '#F5F3EA' },
  label: { color: '#16150F', textAlign: 'center' },
});
