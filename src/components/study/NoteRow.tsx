import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { applyFrenchSpacing } from '../../i18n';
import type { AppNavigation } from '../../navigation/types';
import type { Schemas } from '../../services/apiTypes';
import { useFormat } from '../../utils/format';
import { Badge, ListRow } from '../ui';

interface NoteRowProps {
  note: Schemas['NoteSummary'];
  /** For a list that mixes subjects. */
  showsSubject?: boolean;
}

export function NoteRow({ note, showsSubject }: NoteRowProps): ReactElement {
  const { t } = useTranslation('study');
  const { formatPercent } = useFormat();
  const navigation = useNavigation<AppNavigation>();
  const isSheet = note.kind === 'sheet';

  function renderProgress(): ReactElement | undefined {
    if (note.progress === 1) {
      return <Badge tone="success" icon={Check} label={t('note.finished')} />;
    }
    return note.progress > 0 ? (
      <Badge tone="neutral" label={formatPercent(note.progress)} />
    ) : undefined;
  }

  return (
    <ListRow
      icon={isSheet ? FileText : BookOpen}
      tint={isSheet ? 'accentSubtle' : 'tintStudy'}
      title={applyFrenchSpacing(note.title)}
      subtitle={
        showsSubject
          ? `${note.subjectName} · ${t(`note.kind.${note.kind}`)}`
          : t('note.readingTime', { minutes: note.readingMinutes })
      }
      right={renderProgress()}
      onPress={() => navigation.navigate('Note', { noteId: note.id })}
    />
  );
}
