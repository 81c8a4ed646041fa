import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing, useTheme, type ColorName } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  /** Overrides the background of `tone`, typically with a tint. */
  color?: ColorName;
  icon?: IconComponent;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = 'neutral',
  color,
  icon,
  style,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { background, content } = TONE_COLORS[tone];
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: colors[color ?? background] },
        style,
      ]}
    >
      {icon && <Icon icon={icon} size={13} color={content} strokeWidth={2.4} />}
      <Text
        variant="badge"
        color={content}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 24,
    maxWidth: '100%',
    flexShrink: 1,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});
