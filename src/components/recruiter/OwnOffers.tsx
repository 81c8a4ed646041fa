import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloseOffer, useOwnOffers } from '../../hooks/queries/useOffers';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { AppNavigation } from '../../navigation/types';
import type { Schemas } from '../../services/apiTypes';
import { describeError } from '../../services/describeError';
import { PagedQueryList } from '../jobs/PagedQueryList';
import {
  ActionSheet,
  Button,
  confirm,
  EmptyState,
  showToast,
  type SheetAction,
} from '../ui';
import { OwnOfferCard } from './OwnOfferCard';

/** A recruiter's offers, or the ones that an editor imported. Only a recruiter can add one here. */
export function OwnOffers(): ReactElement {
  const { t } = useTranslation('recruiter');
  const navigation = useNavigation<AppNavigation>();
  const canCreate = useCurrentUser().role === 'recruiter';
  const offers = useOwnOffers();
  const closeOffer = useCloseOffer();
  const [sheet, setSheet] = useState<{
    offer?: Schemas['OwnOffer'];
    isOpen: boolean;
  }>({ isOpen: false });

  async function confirmClosing(offerId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('offer.closeTitle'),
      message: t('offer.closeMessage'),
      confirmLabel: t('offer.close'),
      destructive: true,
    });
    if (isConfirmed) {
      closeOffer.mutate(offerId, {
        onSuccess: () => showToast(t('offer.closedToast')),
        onError: error =>
          showToast(describeError(error, 'recruiter'), { tone: 'danger' }),
      });
    }
  }

  function listActions({
    id: offerId,
    state,
  }: Schemas['OwnOffer']): SheetAction[] {
    const isOpen = state !== 'closed';
    const actions: (SheetAction | false)[] = [
      {
        icon: Eye,
        label: t('offer.preview'),
        onPress: () => navigation.navigate('OfferDetail', { offerId }),
      },
      isOpen && {
        icon: Pencil,
        label: t('offer.edit'),
        onPress: () => navigation.navigate('OfferForm', { offerId }),
      },
      canCreate && {
        icon: Copy,
        label: t('offer.duplicate'),
        onPress: () =>
          navigation.navigate('OfferForm', { offerId, isCopy: true }),
      },
      isOpen && {
        icon: Archive,
        label: t('offer.close'),
        destructive: true,
        onPress: () => confirmClosing(offerId),
      },
    ];
    return actions.filter(action => action !== false);
  }

  const openEmptyForm = canCreate
    ? () => navigation.navigate('OfferForm')
    : undefined;

  return (
    <>
      <PagedQueryList
        list={offers}
        header={
          openEmptyForm && offers.items.length > 0 ? (
            <Button
              icon={Plus}
              label={t('space.createOffer')}
              onPress={openEmptyForm}
            />
          ) : undefined
        }
        renderItem={offer => (
          <OwnOfferCard
            offer={offer}
            onOpenActions={() => setSheet({ offer, isOpen: true })}
          />
        )}
        emptyState={
          <EmptyState
            icon={BriefcaseBusiness}
            tint="tintJobs"
            title={t('space.emptyTitle')}
            message={t(
              canCreate ? 'space.emptyMessage' : 'space.emptyEditorMessage',
            )}
            actionIcon={Plus}
            actionLabel={canCreate ? t('space.createOffer') : undefined}
            onAction={openEmptyForm}
          />
        }
      />
      <ActionSheet
        visible={sheet.isOpen}
        title={sheet.offer?.title}
        actions={sheet.offer ? listActions(sheet.offer) : []}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
      />
    </>
  );
}
