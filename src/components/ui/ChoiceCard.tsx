import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing } from '../../theme';
import { Card } from './Card';
import { RadioMark } from './RadioMark';
import { Text } from './Text';

interface ChoiceCardProps {
  title: string;
  subtitle?: string;
  selected: boolean;
  onPress: () => void;
  left?: ReactNode;
  /** Puts the subtitle under the mark, for three cards in a row. */
  stacked?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ChoiceCard({
  title,
  subtitle,
  selected,
  onPress,
  left,
  stacked = false,
  disabled,
  style,
}: ChoiceCardProps): ReactElement {
  const caption = subtitle ? (
    <Text variant="caption" color="textSecondary">
      {subtitle}
    </Text>
  ) : null;
  return (
    <Card
      role="radio"
      aria-checked={selected}
      selected={selected}
      color={selected ? 'accentSubtle' : 'surface'}
      padding={spacing.sm}
      gap={6}
      disabled={disabled}
      onPress={onPress}
      style={[styles.card, stacked && styles.topAligned, style]}
    >
      <View style={[styles.row, stacked && styles.wrapping]}>
        {left}
        <View style={[!stacked && styles.texts, left ? styles.indented : null]}>
          <Text variant="bodyStrong">{title}</Text>
          {!stacked && caption}
        </View>
        <RadioMark selected={selected} />
      </View>
      {stacked && caption}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', borderRadius: radius.control },
  topAligned: { justifyContent: 'flex-start' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  // Large text moves the mark to the next line, rather than breaking the title.
  wrapping: { flexWrap: 'wrap', justifyContent: 'space-between' },
  texts: { flex: 1, gap: 2 },
  indented: { marginLeft: 10 },
});
