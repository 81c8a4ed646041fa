import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NARROW_NO_BREAK_SPACE } from '../../i18n';
import { typography } from '../../theme';
import { useFormat } from '../../utils/format';
import { Text, type TextProps } from './Text';

interface SquareMetersProps extends Pick<
  TextProps,
  'variant' | 'color' | 'weight'
> {
  value: number;
  /** Text that continues the line, without a leading space. */
  suffix?: string;
}

/** Draws the exponent as a small digit, since Metropolis has no U+00B2 glyph. */
export function SquareMeters({
  value,
  suffix,
  ...textProps
}: SquareMetersProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { fontSize } = typography[textProps.variant ?? 'body'];
  const label = [t('units.squareMeters', { value }), suffix]
    .filter(Boolean)
    .join(' ');
  return (
    <View accessible aria-label={label} style={styles.row}>
      <Text
        {...textProps}
      >{`${formatNumber(value)}${NARROW_NO_BREAK_SPACE}m`}</Text>
      <Text
        {...textProps}
        style={{ fontSize: fontSize * 0.62, lineHeight: fontSize }}
      >
        2
      </Text>
      {suffix ? (
        <Text {...textProps} numberOfLines={1} style={styles.suffix}>
          {suffix}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  suffix: { flexShrink: 1, marginLeft: 4 },
});
