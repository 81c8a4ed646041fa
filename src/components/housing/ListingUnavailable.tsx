import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppNavigation } from '../../navigation/types';
import { EmptyState } from '../ui';

export function ListingUnavailable(): ReactElement {
  const { t } = useTranslation('housing');
  const navigation = useNavigation<AppNavigation>();
  return (
    <EmptyState
      icon={Building}
      tint="tintJobs"
      title={t('detail.unavailableTitle')}
      message={t('errors.listingUnavailable')}
      actionLabel={t('browse')}
      onAction={() =>
        navigation.popTo('Tabs', {
          screen: 'Jobs',
          params: { segment: 'housing' },
        })
      }
    />
  );
}
