import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryBoundary } from '../../components/QueryBoundary';
import { OfferForm } from '../../components/recruiter/OfferForm';
import { Screen, ScreenHeader, SkeletonList } from '../../components/ui';
import { useOffer } from '../../hooks/queries/useOffers';
import { useRecruiterRequest } from '../../hooks/queries/useRecruiterRequest';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';

export function OfferFormScreen({
  navigation,
  route: { params },
}: ScreenProps<'OfferForm'>): ReactElement {
  const { t } = useTranslation('recruiter');
  const header = (
    <ScreenHeader
      onBack={navigation.goBack}
      title={t(
        params && !params.isCopy ? 'form.editTitle' : 'space.createOffer',
      )}
    />
  );
  return params ? (
    <StoredOfferForm header={header} {...params} />
  ) : (
    <NewOfferForm header={header} />
  );
}

function NewOfferForm({ header }: { header: ReactElement }): ReactElement {
  const { city } = useCurrentUser();
  const { data, isFetching, isFetchedAfterMount } = useRecruiterRequest();
  const [wasOnlineAtMount] = useState(useIsOnline());
  // The verified company is only a prefill, so the form also opens offline or after a failure.
  if (
    !data?.request &&
    wasOnlineAtMount &&
    isFetching &&
    !isFetchedAfterMount
  ) {
    return (
      <Screen header={header}>
        <SkeletonList />
      </Screen>
    );
  }
  return (
    <OfferForm
      header={header}
      offer={{ city, companyName: data?.request?.companyName }}
    />
  );
}

interface StoredOfferFormProps {
  header: ReactElement;
  offerId: string;
  isCopy?: boolean;
}

function StoredOfferForm({
  header,
  offerId,
  isCopy,
}: StoredOfferFormProps): ReactElement {
  const query = useOffer(offerId);
  if (!query.data) {
    return (
      <Screen header={header}>
        <QueryBoundary query={query}>{null}</QueryBoundary>
      </Screen>
    );
  }
  const resetFields = {
    id: undefined,
    state: undefined,
    rejectionReason: undefined,
    expiresOn: undefined,
  };
  return (
    <OfferForm
      header={header}
      offer={isCopy ? { ...query.data, ...resetFields } : query.data}
    />
  );
}
