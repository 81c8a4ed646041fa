import type { TFunction } from 'i18next';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import FileUser from 'lucide-react-native/icons/file-user';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { Notification } from '../../hooks/queries/useNotifications';
import type { ColorName } from '../../theme';
import type { IconComponent } from '../ui';

export const KIND_TILES: Record<
  Notification['kind'],
  { icon: IconComponent; color: ColorName }
> = {
  reply: { icon: MessagesSquare, color: 'tintForum' },
  application: { icon: FileUser, color: 'tintCv' },
  applicationStatus: { icon: Send, color: 'tintJobs' },
  offerClosed: { icon: BriefcaseBusiness, color: 'surfaceMuted' },
  savedSearchMatch: { icon: BookmarkCheck, color: 'tintPractice' },
  moderationDecision: { icon: ShieldCheck, color: 'tintStudy' },
};

/** Returns the headline for the notification's outcome, or the general one of its kind. */
export function getHeadline(
  { kind, targetType, outcome }: Notification,
  t: TFunction<'notifications'>,
): string {
  const defaultValue = t(`kind.${kind}`);
  const hasOutcome =
    kind === 'applicationStatus' || kind === 'moderationDecision';
  return hasOutcome
    ? t(`outcome.${targetType}.${outcome}`, { defaultValue })
    : defaultValue;
}
