import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppNavigation } from '../../navigation/types';
import type { Schemas } from '../../services/apiTypes';
import { spacing } from '../../theme';
import { useFormat } from '../../utils/format';
import { OfferHeading } from '../jobs/OfferHeading';
import { Badge, Button, Card, IconButton, Notice, Row, Text } from '../ui';

const STATE_BADGES = {
  pending: { tone: 'accent', icon: Clock },
  published: { tone: 'success', icon: Check },
  closed: { tone: 'neutral', icon: Archive },
  rejected: { tone: 'danger', icon: X },
} as const;

interface OwnOfferCardProps {
  offer: Schemas['OwnOffer'];
  onOpenActions(): void;
}

export function OwnOfferCard({
  offer,
  onOpenActions,
}: OwnOfferCardProps): ReactElement {
  const { t } = useTranslation(['recruiter', 'common']);
  const { formatDate } = useFormat();
  const navigation = useNavigation<AppNavigation>();
  const { id: offerId, state, applicationCount, newApplicationCount } = offer;
  return (
    <Card gap={spacing.sm}>
      <OfferHeading
        companyName={offer.companyName}
        title={offer.title}
        facts={[t(`common:contractType.${offer.contractType}`), offer.city]}
        right={
          <IconButton
            icon={Ellipsis}
            variant="plain"
            label={t('offer.actions', { title: offer.title })}
            onPress={onOpenActions}
          />
        }
      />
      <Row wrap gap={spacing.xs}>
        <Badge {...STATE_BADGES[state]} label={t(`state.${state}`)} />
        {newApplicationCount > 0 && (
          <Badge
            tone="highlight"
            label={t('offer.newCount', { count: newApplicationCount })}
          />
        )}
        {state === 'published' && (
          <Text variant="caption" color="textSecondary">
            {t('offer.until', {
              date: formatDate(offer.expiresOn, 'dayMonth'),
            })}
          </Text>
        )}
      </Row>
      {state === 'pending' && (
        <Text variant="caption" color="textSecondary">
          {t('offer.pendingMessage')}
        </Text>
      )}
      {state === 'rejected' && (
        <Notice
          tone="danger"
          title={t('offer.reason')}
          message={offer.rejectionReason || t('offer.noReason')}
          actionLabel={t('offer.edit')}
          onAction={() => navigation.navigate('OfferForm', { offerId })}
        />
      )}
      {(state === 'published' || applicationCount > 0) && (
        <Button
          small
          variant="tonal"
          icon={Users}
          label={t('offer.applicationCount', { count: applicationCount })}
          onPress={() => navigation.navigate('Applicants', { offerId })}
        />
      )}
    </Card>
  );
}
