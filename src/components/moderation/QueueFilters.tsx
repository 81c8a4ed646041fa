import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../services/apiTypes';
import { Chip, ChipRow } from '../ui';

type Category = Schemas['ModerationCategory'];

const CATEGORIES: Category[] = [
  'forum',
  'offer',
  'housing',
  'message',
  'question',
  'recruiterRequest',
];

interface QueueFiltersProps {
  counts: Schemas['ModerationQueuePage']['counts'] | undefined;
  value: Category | undefined;
  onChange: (category: Category | undefined) => void;
}

export function QueueFilters({
  counts,
  value,
  onChange,
}: QueueFiltersProps): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  // The last counts stay on the chips while another category loads.
  const [knownCounts, setKnownCounts] = useState(counts);
  if (counts && counts !== knownCounts) {
    setKnownCounts(counts);
  }

  function formatLabel(category: Category | undefined): string {
    const label = category ? t(`category.${category}`) : t('common:all');
    if (!knownCounts) {
      return label;
    }
    const total = category
      ? (knownCounts[category] ?? 0)
      : Object.values(knownCounts).reduce((sum, count) => sum + count, 0);
    return t('queue.filter', { label, total });
  }

  return (
    <ChipRow>
      {[undefined, ...CATEGORIES].map(category => (
        <Chip
          key={category ?? 'all'}
          role="radio"
          label={formatLabel(category)}
          selected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipRow>
  );
}
