import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../services/apiTypes';
import { spacing } from '../../theme';
import { useFormat } from '../../utils/format';
import { Badge, Card, Notice, Row, Stack, StatRow, Text } from '../ui';
import { describeRowError } from './describeRowError';

interface ImportReportViewProps {
  report: Schemas['ImportReport'];
  isDryRun: boolean;
}

function RowErrorCard({
  error,
}: {
  error: Schemas['ImportRowError'];
}): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <Card gap={spacing.xs}>
      <Row wrap>
        <Badge tone="danger" label={t('import.row', { row: error.row })} />
        {error.column !== '' && <Text variant="label">{error.column}</Text>}
      </Row>
      {error.value !== '' && (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {t('import.value', { value: error.value })}
        </Text>
      )}
      <Text variant="bodySecondary">{describeRowError(error)}</Text>
    </Card>
  );
}

export function ImportReportView({
  report,
  isDryRun,
}: ImportReportViewProps): ReactElement {
  const { t } = useTranslation('editor');
  const { formatNumber } = useFormat();
  const { errors, errorCount, ignoredColumns } = report;
  const stage = isDryRun ? 'checked' : 'done';
  return (
    <Stack gap={spacing.sm}>
      {errorCount > 0 ? (
        <Notice
          tone="danger"
          title={t('import.errorCount', { count: errorCount })}
          message={t('import.fixErrors')}
        />
      ) : (
        <>
          <Notice
            tone="success"
            title={t(`import.${stage}.title`)}
            message={t(`import.${stage}.message`, { count: report.rowCount })}
          />
          <Card>
            <StatRow
              stats={(['created', 'updated', 'unchanged'] as const).map(
                name => ({
                  value: formatNumber(report[`${name}Count`]),
                  label: t(`import.${name}`, { count: report[`${name}Count`] }),
                }),
              )}
            />
          </Card>
        </>
      )}
      {isDryRun && ignoredColumns.length > 0 && (
        <Notice
          tone="info"
          message={t('import.ignoredColumns', {
            columns: ignoredColumns.join(', '),
          })}
        />
      )}
      {errors.map(error => (
        <RowErrorCard key={`${error.row}/${error.field}`} error={error} />
      ))}
      {errorCount > errors.length && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('import.moreErrors', { count: errorCount - errors.length })}
        </Text>
      )}
    </Stack>
  );
}
