import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../theme';
import { useFormat } from '../../utils/format';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export interface FieldProps {
  label?: string;
  optional?: boolean;
  hint?: string;
  error?: string;
  counter?: { count: number; max: number };
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label, counter, hint and error around an input. */
export function Field({
  label,
  optional = false,
  hint,
  error,
  counter,
  style,
  children,
}: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <Row>
          <Text variant="label" style={styles.text}>
            {label}
            {optional && (
              <Text
                variant="label"
                weight="medium"
                color="textSecondary"
              >{` ${t('form.optional')}`}</Text>
            )}
          </Text>
          {counter && (
            <Text
              variant="caption"
              color={counter.count > counter.max ? 'danger' : 'textSecondary'}
            >
              {`${formatNumber(counter.count)} / ${formatNumber(counter.max)}`}
            </Text>
          )}
        </Row>
      ) : null}
      {children}
      {error ? (
        <Row
          accessible
          role="alert"
          aria-live="polite"
          gap={6}
          align="flex-start"
        >
          <Icon icon={CircleAlert} size={17} color="danger" />
          <Text variant="caption" color="danger" style={styles.text}>
            {error}
          </Text>
        </Row>
      ) : null}
      {!error && hint ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  text: { flex: 1 },
});
