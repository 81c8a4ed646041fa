import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Listing } from '../../hooks/queries/useHousing';
import { spacing } from '../../theme';
import { Badge, Notice, Stack, Text } from '../ui';

const STATE_BADGES = {
  pending: { tone: 'accent', icon: Clock },
  published: { tone: 'success', icon: Check },
  rejected: { tone: 'danger', icon: X },
  closed: { tone: 'neutral', color: 'border', icon: Archive },
} as const;

/** A listing's state as its publisher sees it, with the editor's reason. */
export function ListingStatus({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation('housing');
  return (
    <Stack gap={spacing.xs}>
      <Badge
        {...STATE_BADGES[listing.state]}
        label={t(`state.${listing.state}`)}
      />
      {listing.state === 'pending' && (
        <Text variant="caption" color="textSecondary">
          {t('own.pendingMessage')}
        </Text>
      )}
      {listing.state === 'rejected' && (
        <Notice
          tone="danger"
          title={t('own.rejectionReason')}
          message={listing.rejectionReason}
        />
      )}
    </Stack>
  );
}
