import type { ReactElement } from 'react';
import type { Schemas } from '../../services/apiTypes';
import { isPost, type Contribution } from '../../services/forum/writes';
import { DecisionSheet } from '../moderation/DecisionSheet';
import { formatByline } from '../moderation/formatByline';
import { ReportSheet } from '../moderation/ReportSheet';
import { SuspensionSheet } from '../moderation/SuspensionSheet';
import { ActionSheet } from '../ui';
import { EditPostSheet } from './EditPostSheet';
import {
  getAuthor,
  useContributionActions,
  type ContributionSheetName,
} from './useContributionActions';

interface ContributionSheetsProps {
  thread: Schemas['Thread'];
  target: Contribution;
  sheetName: ContributionSheetName | null;
  onSheetChange: (name: ContributionSheetName | null) => void;
}

/** The menu of a thread or a reply, and the sheets that it leads to. */
export function ContributionSheets({
  thread,
  target,
  sheetName,
  onSheetChange,
}: ContributionSheetsProps): ReactElement {
  const actions = useContributionActions(thread, target, onSheetChange);
  const targetType = isPost(target) ? 'post' : 'thread';
  const author = getAuthor(target);
  const title = formatByline(targetType, author?.name);

  function getSheetProps(name: ContributionSheetName): {
    visible: boolean;
    onClose: () => void;
  } {
    return { visible: sheetName === name, onClose: () => onSheetChange(null) };
  }

  return (
    <>
      <ActionSheet {...getSheetProps('menu')} title={title} actions={actions} />
      <ReportSheet
        {...getSheetProps('report')}
        targetType={targetType}
        targetId={target.id}
      />
      <DecisionSheet
        {...getSheetProps('removal')}
        targetType={targetType}
        targetId={target.id}
        decision="remove"
        itemTitle={title}
      />
      {author && (
        <SuspensionSheet {...getSheetProps('suspension')} user={author} />
      )}
      {isPost(target) && (
        <EditPostSheet {...getSheetProps('edit')} post={target} />
      )}
    </>
  );
}
