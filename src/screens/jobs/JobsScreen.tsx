import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HousingSegment } from '../../components/housing/HousingSegment';
import { InboxButton } from '../../components/housing/InboxButton';
import { ApplicationsSegment } from '../../components/jobs/ApplicationsSegment';
import {
  EMPTY_FILTER,
  OffersSegment,
} from '../../components/jobs/OffersSegment';
import { SavedSearchesSheet } from '../../components/jobs/SavedSearchesSheet';
import {
  IconButton,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../components/ui';
import type { TabScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

const SEGMENTS = ['offers', 'applications', 'housing'] as const;

export function JobsScreen({
  navigation,
  route,
}: TabScreenProps<'Jobs'>): ReactElement {
  const { t } = useTranslation('jobs');
  const segment = route.params?.segment ?? 'offers';
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [areSavedSearchesOpen, setAreSavedSearchesOpen] = useState(false);
  const headerActions = {
    offers: (
      <IconButton
        icon={Bookmark}
        label={t('saved.title')}
        onPress={() => setAreSavedSearchesOpen(true)}
      />
    ),
    applications: null,
    housing: <InboxButton />,
  };

  return (
    <Screen
      scroll={false}
      gap={spacing.sm}
      header={
        <ScreenHeader
          largeTitle={t(`titles.${segment}`)}
          right={headerActions[segment]}
        />
      }
    >
      <SegmentedControl
        options={SEGMENTS.map(value => ({
          value,
          label: t(`segments.${value}`),
        }))}
        value={segment}
        onChange={value =>
          navigation.setParams({ segment: value, city: undefined })
        }
      />
      {segment === 'offers' && (
        <OffersSegment
          filter={filter}
          onChange={setFilter}
          onOpenSavedSearches={() => setAreSavedSearchesOpen(true)}
        />
      )}
      {segment === 'applications' && (
        <ApplicationsSegment
          onBrowseOffers={() => navigation.setParams({ segment: 'offers' })}
        />
      )}
      {segment === 'housing' && <HousingSegment city={route.params?.city} />}
      <SavedSearchesSheet
        visible={areSavedSearchesOpen}
        onClose={() => setAreSavedSearchesOpen(false)}
        onSelect={savedFilter => {
          setFilter(savedFilter);
          setAreSavedSearchesOpen(false);
        }}
      />
    </Screen>
  );
}
