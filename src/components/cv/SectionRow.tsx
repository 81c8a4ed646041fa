import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Briefcase from 'lucide-react-native/icons/briefcase';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Heart from 'lucide-react-native/icons/heart';
import Languages from 'lucide-react-native/icons/languages';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getSections,
  moveSection,
  type CvSection,
  type LocalCv,
} from '../../services/cv/cvContent';
import { updateCv } from '../../services/cv/cvWrites';
import { IconButton, ListRow } from '../ui';
import { reportCvError } from './reportCvError';

const SECTION_ICONS = {
  education: GraduationCap,
  experience: Briefcase,
  skills: Wrench,
  languages: Languages,
  interests: Heart,
};

interface SectionRowProps {
  cv: LocalCv;
  section: CvSection;
  isExpanded?: boolean;
  onPress(): void;
}

export function SectionRow({
  cv,
  section: { type, items },
  isExpanded,
  onPress,
}: SectionRowProps): ReactElement {
  const { t } = useTranslation('cv');
  const title = t(`sections.${type}`);
  const types = getSections(cv).map(section => section.type);

  function getSummary(): string {
    if (items.length === 0) {
      return t('editor.emptySection');
    }
    if (isExpanded) {
      return t('editor.editHint');
    }
    return type === 'skills' || type === 'languages'
      ? items.map(item => item.title).join(', ')
      : t(`counts.${type}`, { count: items.length });
  }

  function moveBy(offset: -1 | 1): void {
    updateCv(cv.id, content => moveSection(content, type, offset)).catch(
      reportCvError,
    );
  }

  return (
    <ListRow
      icon={SECTION_ICONS[type]}
      tint="tintCv"
      title={title}
      subtitle={getSummary()}
      onPress={onPress}
      actions={
        <>
          <IconButton
            variant="plain"
            icon={ArrowUp}
            label={t('editor.moveUp', { section: title })}
            disabled={type === types[0]}
            onPress={() => moveBy(-1)}
          />
          <IconButton
            variant="plain"
            icon={ArrowDown}
            label={t('editor.moveDown', { section: title })}
            disabled={type === types[types.length - 1]}
            onPress={() => moveBy(1)}
          />
        </>
      }
    />
  );
}
