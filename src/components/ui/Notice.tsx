import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, sizes, spacing, useTheme } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Pressable } from './Pressable';
import { Row } from './Row';
import { Text } from './Text';
import { TONE_COLORS } from './tones';

const TONE_ICONS = {
  neutral: Info,
  info: Info,
  accent: Info,
  success: CircleCheck,
  danger: CircleAlert,
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONE_ICONS;
  icon?: IconComponent;
  actionLabel?: string;
  onAction?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** An inline message. The `danger` tone is an alert. */
export function Notice({
  message,
  title,
  tone = 'info',
  icon = TONE_ICONS[tone],
  actionLabel,
  onAction,
  style,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { background, content } = TONE_COLORS[tone];
  return (
    <Row
      gap={spacing.sm}
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <Icon icon={icon} color={content} />
      <View
        accessible
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.texts}
      >
        {title ? (
          <Text variant="label" color={content}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" color={content}>
          {message}
        </Text>
      </View>
      {onAction && (
        <Pressable onPress={() => onAction()} style={styles.action}>
          <Text variant="label" weight="bold" color={content} align="right">
            {actionLabel}
          </Text>
        </Pressable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderRadius: radius.control,
  },
  texts: { flex: 1, gap: 2, paddingVertical: 10 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    justifyContent: 'center',
  },
});
