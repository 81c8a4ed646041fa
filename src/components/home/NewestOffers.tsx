import { useNavigation } from '@react-navigation/native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import { useTranslation } from 'react-i18next';
import type { TabScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/apiTypes';
import { spacing } from '../../theme';
import { Avatar, ListGroup, ListRow, SectionHeader, Stack } from '../ui';

export function NewestOffers({ offers }: { offers: Schemas['HomeOffer'][] }) {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation<TabScreenProps<'Home'>['navigation']>();
  return (
    <Stack gap={spacing.sm}>
      <SectionHeader
        title={t('offers.title')}
        actionLabel={t('common:actions.seeAll')}
        onAction={() => navigation.navigate('Jobs', { segment: 'offers' })}
      />
      <ListGroup>
        {offers.length === 0 ? (
          <ListRow
            icon={BriefcaseBusiness}
            tint="tintJobs"
            title={t('offers.emptyTitle')}
            subtitle={t('offers.emptyMessage')}
          />
        ) : (
          offers.map(offer => (
            <ListRow
              key={offer.id}
              left={<Avatar square size={44} name={offer.companyName} />}
              title={offer.title}
              subtitle={[
                t(`common:contractType.${offer.contractType}`),
                offer.companyName,
                offer.city,
              ].join(' · ')}
              onPress={() =>
                navigation.navigate('OfferDetail', { offerId: offer.id })
              }
            />
          ))
        )}
      </ListGroup>
    </Stack>
  );
}
