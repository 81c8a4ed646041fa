import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { spacing } from '../../theme';
import { FormCheckbox, FormDateField, FormTextField, Row, Stack } from '../ui';
import type { ItemValues } from './itemSchema';

/** Below these widths a date would be cut, so the two fields stack. */
const MIN_FIELD_WIDTHS = { year: 120, month: 160 };

interface PeriodFieldsProps {
  control: Control<ItemValues>;
  /** A degree is dated in years, and a job in months. */
  precision: 'year' | 'month';
}

export function PeriodFields({
  control,
  precision,
}: PeriodFieldsProps): ReactElement {
  const { t } = useTranslation('cv');
  const { fontScale } = useWindowDimensions();
  const isCurrent = useWatch({ control, name: 'isCurrent' });
  const bounds = isCurrent ? (['start'] as const) : (['start', 'end'] as const);
  return (
    <Stack gap={spacing.xxs}>
      <Row wrap gap={spacing.sm} align="flex-start">
        {bounds.map(bound => (
          <Stack
            key={bound}
            flex={1}
            style={{ minWidth: MIN_FIELD_WIDTHS[precision] * fontScale }}
          >
            {precision === 'year' ? (
              <FormTextField
                control={control}
                name={`${bound}Date`}
                label={t(`item.${bound}Year`)}
                inputMode="numeric"
              />
            ) : (
              <FormDateField
                optional
                control={control}
                name={`${bound}Date`}
                label={t(`item.${bound}Month`)}
                mode="month"
              />
            )}
          </Stack>
        ))}
      </Row>
      <FormCheckbox
        control={control}
        name="isCurrent"
        label={t('item.isCurrent')}
      />
    </Stack>
  );
}
