import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../services/apiTypes';
import { createStyles, spacing, useTheme } from '../../theme';
import { Row, Stack, Text } from '../ui';
import { ENERGY_CLASSES } from './listingSchema';

const EFFICIENT = {
  fill: 'success',
  subtle: 'successSubtle',
  text: 'surface',
} as const;
const AVERAGE = {
  fill: 'accent',
  subtle: 'accentSubtle',
  text: 'onAccent',
} as const;
const INEFFICIENT = {
  fill: 'danger',
  subtle: 'dangerSubtle',
  text: 'surface',
} as const;
const CLASS_COLORS = {
  A: EFFICIENT,
  B: EFFICIENT,
  C: EFFICIENT,
  D: AVERAGE,
  E: AVERAGE,
  F: INEFFICIENT,
  G: INEFFICIENT,
};

interface EnergyScaleProps {
  label: string;
  value: Schemas['EnergyClass'] | undefined;
}

/** The A to G scale of the energy performance certificate, with `value` enlarged. */
export function EnergyScale({ label, value }: EnergyScaleProps): ReactElement {
  const { t } = useTranslation('housing');
  const { colors } = useTheme();
  const styles = useStyles();
  const valueLabel = value ? t('detail.class', { value }) : t('detail.noClass');
  return (
    <Stack
      accessible
      role="img"
      aria-label={`${label}, ${valueLabel}`}
      gap={spacing.xs}
    >
      <Row justify="space-between" wrap>
        <Text variant="label">{label}</Text>
        <Text variant="caption" color="textSecondary">
          {valueLabel}
        </Text>
      </Row>
      {value && (
        <Row gap={spacing.xxs}>
          {ENERGY_CLASSES.map(energyClass => {
            const isSelected = energyClass === value;
            const { fill, subtle, text } = CLASS_COLORS[energyClass];
            return (
              <View
                key={energyClass}
                style={[
                  styles.cell,
                  isSelected && styles.selected,
                  { backgroundColor: colors[isSelected ? fill : subtle] },
                ]}
              >
                <Text
                  variant={isSelected ? 'headline' : 'badge'}
                  color={isSelected ? text : 'textSecondary'}
                >
                  {energyClass}
                </Text>
              </View>
            );
          })}
        </Row>
      )}
    </Stack>
  );
}

const useStyles = createStyles(({ radius }) => ({
  cell: {
    flex: 1,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.badge,
  },
  selected: { flex: 1.3, minHeight: 38, borderRadius: radius.small },
}));
