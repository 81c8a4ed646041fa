import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AppNavigation } from '../../navigation/types';
import {
  MAX_ITEM_COUNT,
  type CvSection,
  type LocalCv,
} from '../../services/cv/cvContent';
import { spacing } from '../../theme';
import { Chip, Row, Stack, Text } from '../ui';
import { ToeicImport } from './ToeicImport';

export function SectionItems({
  cv,
  section,
}: {
  cv: LocalCv;
  section: CvSection;
}): ReactElement {
  const { t } = useTranslation(['cv', 'common']);
  const navigation = useNavigation<AppNavigation>();
  const openItem = (itemIndex?: number): void =>
    navigation.navigate('CvItem', {
      cvId: cv.id,
      sectionType: section.type,
      itemIndex,
    });

  return (
    <Stack gap={spacing.sm} style={styles.container}>
      <Row wrap gap={spacing.xs}>
        {section.items.map(({ title, level }, index) => (
          <Chip
            key={index}
            label={level && level !== 'native' ? `${title} · ${level}` : title}
            aria-label={t('editor.editItem', { title })}
            trailingIcon={Pencil}
            onPress={() => openItem(index)}
            style={styles.chip}
          />
        ))}
        {section.items.length < MAX_ITEM_COUNT ? (
          <Chip
            dashed
            icon={Plus}
            label={t('common:actions.add')}
            onPress={() => openItem()}
          />
        ) : (
          <Text variant="caption" color="textSecondary">
            {t('errors.cvSectionFull', { max: MAX_ITEM_COUNT })}
          </Text>
        )}
      </Row>
      {section.type === 'languages' && <ToeicImport cv={cv} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.md },
  chip: { maxWidth: '100%' },
});
