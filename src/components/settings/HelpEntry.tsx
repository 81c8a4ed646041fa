import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Icon, Pressable, Text } from '../ui';

interface HelpEntryProps {
  question: string;
  answer: string;
}

export function HelpEntry({ question, answer }: HelpEntryProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Pressable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Text variant="bodyStrong" style={styles.question}>
          {question}
        </Text>
        <Icon
          icon={isExpanded ? ChevronUp : ChevronDown}
          color="textSecondary"
        />
      </Pressable>
      {isExpanded && (
        <Text
          variant="bodySecondary"
          color="textSecondary"
          style={styles.answer}
        >
          {answer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  question: { flex: 1 },
  answer: { paddingBottom: spacing.md },
});
