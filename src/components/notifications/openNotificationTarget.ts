import type { Notification } from '../../hooks/queries/useNotifications';
import type { AppNavigation } from '../../navigation/types';

export function openNotificationTarget(
  navigation: AppNavigation,
  { kind, targetType, targetId, threadId, outcome }: Notification,
): void {
  switch (targetType) {
    case 'thread':
      // A removed thread has no screen, even for its author.
      return outcome === 'remove'
        ? navigation.navigate('Forum')
        : navigation.navigate('Thread', { threadId: targetId });
    case 'post':
      return threadId
        ? navigation.navigate('Thread', { threadId })
        : navigation.navigate('Forum');
    case 'application':
      return navigation.navigate('ApplicationDetail', {
        applicationId: targetId,
      });
    case 'offer':
      if (kind === 'application') {
        return navigation.navigate('Applicants', { offerId: targetId });
      }
      return kind === 'savedSearchMatch'
        ? navigation.navigate('OfferDetail', { offerId: targetId })
        : navigation.navigate('RecruiterSpace');
    case 'recruiterRequest':
      return navigation.navigate('RecruiterSpace');
    case 'housing':
      return navigation.navigate('HousingDetail', { listingId: targetId });
    case 'message':
      return navigation.navigate('Inbox');
    case 'question':
      return navigation.navigate('EditorConsole');
  }
}
