import { useNavigation } from '@react-navigation/native';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppNavigation } from '../../navigation/types';
import {
  getItems,
  getSections,
  type CvSection,
  type CvSectionType,
  type LocalCv,
} from '../../services/cv/cvContent';
import { ListGroup, ListRow } from '../ui';
import { SectionItems } from './SectionItems';
import { SectionRow } from './SectionRow';

/** Lists the sections in print order. The expanded one has its own card, between those before and after it. */
export function SectionList({ cv }: { cv: LocalCv }): ReactElement {
  const { t } = useTranslation('cv');
  const navigation = useNavigation<AppNavigation>();
  const [expandedType, setExpandedType] = useState<CvSectionType | undefined>(
    getItems(cv, 'education').length === 0 ? 'education' : undefined,
  );
  const sections = getSections(cv);
  const expanded = sections.find(({ type }) => type === expandedType);
  const expandedIndex = expanded ? sections.indexOf(expanded) : sections.length;
  const followingSections = sections.slice(expandedIndex + 1);

  function renderCollapsed(section: CvSection): ReactElement {
    return (
      <SectionRow
        key={section.type}
        cv={cv}
        section={section}
        onPress={() => setExpandedType(section.type)}
      />
    );
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={User}
          tint="tintCv"
          title={t('sections.identity')}
          subtitle={
            [cv.identity.fullName, cv.identity.city]
              .filter(Boolean)
              .join(' · ') || t('editor.emptySection')
          }
          onPress={() => navigation.navigate('CvIdentity', { cvId: cv.id })}
        />
        {sections.slice(0, expandedIndex).map(renderCollapsed)}
      </ListGroup>
      {expanded && (
        <ListGroup selected dividers={false}>
          <SectionRow
            isExpanded
            cv={cv}
            section={expanded}
            onPress={() => setExpandedType(undefined)}
          />
          <SectionItems cv={cv} section={expanded} />
        </ListGroup>
      )}
      {followingSections.length > 0 && (
        <ListGroup>{followingSections.map(renderCollapsed)}</ListGroup>
      )}
    </>
  );
}
