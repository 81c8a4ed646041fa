import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ThreadFilters } from '../../hooks/queries/useThreads';
import type { Schemas } from '../../services/apiTypes';
import { sizes, spacing } from '../../theme';
import {
  Chip,
  ChipRow,
  IconButton,
  OptionSheet,
  Row,
  SearchField,
  Stack,
} from '../ui';

const SORTS = ['newest', 'top'] as const;

interface ThreadListFiltersProps {
  subjects: Schemas['Subject'][];
  value: ThreadFilters;
  onChange: (filters: ThreadFilters) => void;
}

export function ThreadListFilters({
  subjects,
  value,
  onChange,
}: ThreadListFiltersProps): ReactElement {
  const { t } = useTranslation(['forum', 'common']);
  const [isSortOpen, setIsSortOpen] = useState(false);
  return (
    <Stack gap={spacing.sm}>
      <Row>
        <Stack flex={1}>
          <SearchField
            label={t('list.search')}
            value={value.query ?? ''}
            onChangeText={query => onChange({ ...value, query })}
          />
        </Stack>
        <IconButton
          icon={value.sort === 'top' ? Flame : ArrowUpDown}
          variant={value.sort === 'top' ? 'primary' : 'surface'}
          size={sizes.field}
          label={t('list.sortBy', { sort: t(`list.${value.sort}`) })}
          onPress={() => setIsSortOpen(true)}
        />
      </Row>
      <ChipRow>
        {[{ id: undefined, name: t('common:all') }, ...subjects].map(
          ({ id, name }) => (
            <Chip
              key={id ?? 'all'}
              role="radio"
              label={name}
              selected={id === value.subjectId}
              onPress={() => onChange({ ...value, subjectId: id })}
            />
          ),
        )}
      </ChipRow>
      <OptionSheet
        visible={isSortOpen}
        onClose={() => setIsSortOpen(false)}
        title={t('list.sort')}
        options={SORTS.map(sort => ({
          value: sort,
          label: t(`list.${sort}`),
          icon: sort === 'top' ? Flame : Clock,
        }))}
        value={value.sort}
        onChange={sort => onChange({ ...value, sort })}
      />
    </Stack>
  );
}
