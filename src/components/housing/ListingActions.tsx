import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCloseListing, type Listing } from '../../hooks/queries/useHousing';
import type { AppNavigation } from '../../navigation/types';
import { describeError } from '../../services/describeError';
import { Button, confirm, Row, showToast } from '../ui';

/** The publisher's buttons: edit and close, or publish again. */
export function ListingActions({
  listing,
}: {
  listing: Listing;
}): ReactElement {
  const { t } = useTranslation(['housing', 'common']);
  const navigation = useNavigation<AppNavigation>();
  const closing = useCloseListing(listing.id);
  const isClosed = listing.state === 'closed';

  async function closeListing(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('own.closeTitle'),
      message: t('own.closeMessage'),
      confirmLabel: t('own.closeConfirm'),
      destructive: true,
    });
    if (isConfirmed) {
      closing.mutate(undefined, {
        onSuccess: () => showToast(t('own.closed'), { tone: 'success' }),
        onError: error => showToast(describeError(error), { tone: 'danger' }),
      });
    }
  }

  return (
    <Row>
      {!isClosed && (
        <Button
          small
          variant="tonal"
          icon={Archive}
          label={t('own.close')}
          loading={closing.isPending}
          onPress={closeListing}
          style={styles.button}
        />
      )}
      <Button
        small
        variant={listing.state === 'rejected' ? 'primary' : 'tonal'}
        icon={Pencil}
        label={t(isClosed ? 'own.republish' : 'common:actions.edit')}
        onPress={() =>
          navigation.navigate('HousingForm', { listingId: listing.id })
        }
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
