import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OfferFilter } from '../../hooks/queries/useOffers';
import {
  useDeleteSavedSearch,
  useSavedSearches,
  useToggleSearchAlerts,
} from '../../hooks/queries/useSavedSearches';
import type { Schemas } from '../../services/apiTypes';
import { QueryBoundary } from '../QueryBoundary';
import {
  BottomSheet,
  EmptyState,
  IconButton,
  ListGroup,
  ListRow,
  SkeletonList,
} from '../ui';

interface SavedSearchesSheetProps {
  visible: boolean;
  onSelect(filter: OfferFilter): void;
  onClose(): void;
}

export function SavedSearchesSheet({
  visible,
  onSelect,
  onClose,
}: SavedSearchesSheetProps): ReactElement {
  const { t } = useTranslation('jobs');
  const query = useSavedSearches();
  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={t('saved.title')}
      subtitle={query.data?.items.length ? t('saved.subtitle') : undefined}
    >
      <QueryBoundary
        compact
        query={query}
        skeleton={<SkeletonList count={2} />}
      >
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              compact
              icon={BookmarkPlus}
              tint="tintJobs"
              title={t('saved.emptyTitle')}
              message={t('saved.emptyMessage')}
            />
          ) : (
            <ListGroup>
              {items.map(search => (
                <SavedSearchRow
                  key={search.id}
                  search={search}
                  onSelect={onSelect}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryBoundary>
    </BottomSheet>
  );
}

interface SavedSearchRowProps {
  search: Schemas['SavedSearch'];
  onSelect(filter: OfferFilter): void;
}

function SavedSearchRow({
  search,
  onSelect,
}: SavedSearchRowProps): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const toggleAlerts = useToggleSearchAlerts();
  const deleteSearch = useDeleteSavedSearch();
  const { query, city, contractType, hasAlerts } = search;
  const name = query || t('saved.allOffers');
  const facts = [
    contractType && t(`common:contractType.${contractType}`),
    city || t('city.all'),
  ];
  return (
    <ListRow
      title={name}
      subtitle={facts.filter(Boolean).join(' · ')}
      onPress={() => onSelect({ query, city, contractType })}
      actions={
        <>
          <IconButton
            icon={hasAlerts ? Bell : BellOff}
            variant={hasAlerts ? 'primary' : 'tonal'}
            label={t(hasAlerts ? 'saved.muteAlerts' : 'saved.enableAlerts', {
              name,
            })}
            loading={toggleAlerts.isPending}
            onPress={() => toggleAlerts.mutate(search)}
          />
          <IconButton
            icon={Trash}
            variant="plain"
            label={t('saved.delete', { name })}
            loading={deleteSearch.isPending}
            onPress={() => deleteSearch.mutate(search)}
          />
        </>
      }
    />
  );
}
