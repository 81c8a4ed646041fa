import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { deletePost } from '../../hooks/queries/usePosts';
import { deleteThread, setAcceptedPost } from '../../hooks/queries/useThreads';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { AppNavigation } from '../../navigation/types';
import type { Schemas } from '../../services/apiTypes';
import { isPost, type Contribution } from '../../services/forum/writes';
import { showErrorToast } from '../moderation/showErrorToast';
import { useBlockUser } from '../moderation/useBlockUser';
import { confirm, showToast, type SheetAction } from '../ui';

export type ContributionSheetName =
  'menu' | 'edit' | 'report' | 'removal' | 'suspension';

export function getAuthor({
  authorId,
  authorName,
}: Contribution): Schemas['ModerationUser'] | undefined {
  return authorId && authorName
    ? { id: authorId, name: authorName }
    : undefined;
}

/** Returns what the current user can do to `target`, which is `thread` or one of its replies. */
export function useContributionActions(
  thread: Schemas['Thread'],
  target: Contribution,
  openSheet: (name: ContributionSheetName) => void,
): SheetAction[] {
  const { t } = useTranslation(['forum', 'moderation', 'common']);
  const navigation = useNavigation<AppNavigation>();
  const user = useCurrentUser();
  const blockUser = useBlockUser();
  const type = isPost(target) ? 'post' : 'thread';
  const isOwn = target.authorId === user.id;
  const otherAuthor = isOwn ? undefined : getAuthor(target);
  const isEditor = user.role === 'editor';
  const isAccepted = thread.acceptedPostId === target.id;

  async function deleteTarget(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`${type}.deleteTitle`),
      message: t(`${type}.deleteMessage`),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    if (isPost(target)) {
      await deletePost(target);
    } else {
      await deleteThread(target.id);
      navigation.goBack();
    }
    showToast(t(`${type}.deleted`));
  }

  async function blockAuthor(author: Schemas['ModerationUser']): Promise<void> {
    if ((await blockUser(author)) && author.id === thread.authorId) {
      navigation.goBack();
    }
  }

  const actions: (SheetAction | false | undefined)[] = [
    isPost(target) &&
      thread.authorId === user.id &&
      target.state === 'visible' && {
        label: t(isAccepted ? 'post.unaccept' : 'post.accept'),
        icon: CircleCheck,
        onPress: () =>
          setAcceptedPost(thread.id, isAccepted ? undefined : target.id).catch(
            showErrorToast,
          ),
      },
    isOwn &&
      target.state !== 'removed' && {
        label: t('common:actions.edit'),
        icon: Pencil,
        onPress: () =>
          isPost(target)
            ? openSheet('edit')
            : navigation.navigate('EditThread', { threadId: thread.id }),
      },
    isOwn && {
      label: t('common:actions.delete'),
      icon: Trash,
      destructive: true,
      onPress: () => deleteTarget().catch(showErrorToast),
    },
    !isOwn &&
      target.state === 'visible' &&
      thread.state === 'visible' && {
        label: t('common:actions.report'),
        icon: Flag,
        onPress: () => openSheet('report'),
      },
    otherAuthor && {
      label: t('moderation:block.action', { name: otherAuthor.name }),
      icon: Ban,
      onPress: () => blockAuthor(otherAuthor),
    },
    isEditor &&
      !isOwn &&
      target.state !== 'removed' && {
        label: t('moderation:decision.remove'),
        icon: ShieldX,
        destructive: true,
        onPress: () => openSheet('removal'),
      },
    isEditor &&
      otherAuthor && {
        label: t('moderation:suspension.action', { name: otherAuthor.name }),
        icon: UserX,
        destructive: true,
        onPress: () => openSheet('suspension'),
      },
  ];
  return actions.filter((action): action is SheetAction => Boolean(action));
}
