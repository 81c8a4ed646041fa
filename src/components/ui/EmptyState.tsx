import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../theme';
import { Button } from './Button';
import { HighlightedTitle } from './HighlightedTitle';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';

export interface EmptyStateProps {
  /** May hold a `*highlighted*` word. */
  title: string;
  message?: string;
  illustration?: IllustrationName;
  /** Drawn on a pastel disc when there is no `illustration`. */
  icon?: IconComponent;
  tint?: ColorName;
  actionLabel?: string;
  actionIcon?: IconComponent;
  onAction?: () => void;
  actionLoading?: boolean;
  /** For a section or a sheet rather than a whole screen. */
  compact?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  illustration,
  icon,
  tint = 'tintStudy',
  actionLabel,
  actionIcon,
  onAction,
  actionLoading,
  compact = false,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, !compact && styles.filling]}>
      {illustration && (
        <Illustration name={illustration} width={compact ? 132 : 240} />
      )}
      {!illustration && icon && (
        <IconTile round icon={icon} color={tint} size={compact ? 64 : 112} />
      )}
      <View style={styles.texts}>
        <HighlightedTitle
          text={title}
          variant={compact ? 'subtitle' : 'title'}
          align="center"
        />
        {message ? (
          <Text variant="bodySecondary" color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {actionLabel && onAction ? (
        <Button
          label={actionLabel}
          icon={actionIcon}
          onPress={onAction}
          loading={actionLoading}
          small={compact}
          style={styles.action}
        />
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.lg,
  },
  filling: { flexGrow: 1 },
  texts: {
    alignSelf: 'stretch',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  action: { minWidth: 200 },
});
