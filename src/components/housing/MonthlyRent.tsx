import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../utils/format';
import { Row, Text } from '../ui';

export function MonthlyRent({
  rentEuros,
}: {
  rentEuros: number;
}): ReactElement {
  const { t } = useTranslation('housing');
  const { formatEuros } = useFormat();
  return (
    <Row gap={6} align="baseline" wrap>
      <Text variant="subtitle" weight="extraBold">
        {formatEuros(rentEuros)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('perMonth')}
      </Text>
    </Row>
  );
}
