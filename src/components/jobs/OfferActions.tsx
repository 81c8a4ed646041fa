import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { AppNavigation } from '../../navigation/types';
import type { Schemas } from '../../services/apiTypes';
import { Button, Notice } from '../ui';

interface OfferActionsProps {
  offer: Schemas['Offer'];
  onApply(): void;
}

/** The footer of an offer: what its owner, an applicant or a new reader can do next. */
export function OfferActions({
  offer,
  onApply,
}: OfferActionsProps): ReactElement {
  const { t } = useTranslation(['jobs', 'recruiter']);
  const navigation = useNavigation<AppNavigation>();
  const user = useCurrentUser();
  const { applicationId, state } = offer;
  if (offer.recruiterId === user.id) {
    return (
      <Button
        icon={Users}
        label={t('recruiter:offer.viewApplicants')}
        onPress={() => navigation.navigate('Applicants', { offerId: offer.id })}
      />
    );
  }
  if (applicationId) {
    return (
      <>
        <Notice tone="success" message={t('offer.alreadyApplied')} />
        <Button
          variant="outline"
          label={t('offer.viewApplication')}
          onPress={() =>
            navigation.navigate('ApplicationDetail', { applicationId })
          }
        />
      </>
    );
  }
  if (state !== 'published') {
    return (
      <Notice
        message={t(
          state === 'closed' ? 'errors.offerClosed' : 'offer.unavailable',
        )}
      />
    );
  }
  return <Button icon={Send} label={t('offer.apply')} onPress={onApply} />;
}
