import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { HighlightedTitle } from './HighlightedTitle';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

export interface ScreenHeaderProps {
  onBack?: () => void;
  onClose?: () => void;
  /** A small centred title. */
  title?: string;
  /** Shown under `title`. */
  subtitle?: ReactNode;
  /** A large left-aligned title with its `*highlighted*` word. */
  largeTitle?: string;
  /** Custom content between the buttons, such as a progress bar. */
  children?: ReactNode;
  right?: ReactNode;
}

export function ScreenHeader({
  onBack,
  onClose,
  title,
  subtitle,
  largeTitle,
  children,
  right,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isCentered = title !== undefined;
  return (
    <Row gap={spacing.sm} style={styles.header}>
      {onBack && (
        <IconButton
          icon={ArrowLeft}
          label={t('actions.back')}
          onPress={onBack}
        />
      )}
      {onClose && (
        <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
      )}
      {isCentered && !onBack && !onClose && <View style={styles.side} />}
      <View style={[styles.middle, isCentered && styles.centered]}>
        {largeTitle ? <HighlightedTitle text={largeTitle} /> : null}
        {isCentered && (
          <Text
            role="heading"
            variant="button"
            align="center"
            numberOfLines={2}
          >
            {title}
          </Text>
        )}
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
        {children}
      </View>
      {right || isCentered ? (
        <Row justify="flex-end" style={styles.side}>
          {right}
        </Row>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget },
  middle: { flex: 1, gap: 2 },
  centered: { alignItems: 'center' },
  side: { minWidth: sizes.touchTarget },
});
