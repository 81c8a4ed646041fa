import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppNavigation } from '../../navigation/types';
import type { Schemas } from '../../services/apiTypes';
import { getServerNow } from '../../services/serverClock';
import { spacing } from '../../theme';
import { useFormat } from '../../utils/format';
import { Badge, Card, Row, Text } from '../ui';
import { ContractBadge, StartDateBadge } from './OfferBadges';
import { OfferHeading } from './OfferHeading';

export const OfferCard = memo(function OfferCardView({
  offer,
}: {
  offer: Schemas['OfferSummary'];
}): ReactElement {
  const { t } = useTranslation('jobs');
  const { formatRelativeTime } = useFormat();
  const navigation = useNavigation<AppNavigation>();
  return (
    <Card
      gap={spacing.sm}
      onPress={() => navigation.navigate('OfferDetail', { offerId: offer.id })}
    >
      <OfferHeading
        companyName={offer.companyName}
        title={offer.title}
        facts={[offer.companyName, offer.city]}
      />
      <Row wrap gap={6} justify="space-between">
        <Row gap={6}>
          <ContractBadge contractType={offer.contractType} />
          {offer.startDate ? (
            <StartDateBadge startDate={offer.startDate} precision="month" />
          ) : null}
        </Row>
        {offer.hasApplied ? (
          <Badge
            tone="success"
            icon={Check}
            label={t('offer.alreadyApplied')}
          />
        ) : (
          <Text variant="caption" color="textSecondary">
            {formatRelativeTime(offer.publishedAt, getServerNow())}
          </Text>
        )}
      </Row>
    </Card>
  );
});
