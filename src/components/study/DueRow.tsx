import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow, type ListRowProps } from '../ui';

/** A row whose chevron gives way to a badge when cards are due. */
export function DueRow({
  dueCount,
  ...props
}: ListRowProps & { dueCount: number }): ReactElement {
  const { t } = useTranslation('study');
  return (
    <ListRow
      {...props}
      right={
        dueCount > 0 ? (
          <Badge tone="accent" label={t('counts.due', { dueCount })} />
        ) : undefined
      }
    />
  );
}
