import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CvTemplateId, LocalCv } from '../../services/cv/cvContent';
import { updateCv } from '../../services/cv/cvWrites';
import { createStyles } from '../../theme';
import { Pressable, RadioMark, Text } from '../ui';
import { CvThumbnail } from './CvThumbnail';
import { reportCvError } from './reportCvError';

const TEMPLATE_IDS: CvTemplateId[] = ['classic', 'modern', 'compact'];

export function TemplatePicker({ cv }: { cv: LocalCv }): ReactElement {
  const { t } = useTranslation('cv');
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={t('editor.template')}
      style={styles.group}
    >
      {TEMPLATE_IDS.map(templateId => {
        const isSelected = templateId === cv.templateId;
        return (
          <Pressable
            key={templateId}
            role="radio"
            aria-checked={isSelected}
            onPress={() =>
              updateCv(cv.id, content => ({ ...content, templateId })).catch(
                reportCvError,
              )
            }
            style={styles.option}
          >
            <View style={[styles.tile, isSelected && styles.selectedTile]}>
              <CvThumbnail templateId={templateId} width={80} />
              {isSelected && (
                <View style={styles.mark}>
                  <RadioMark selected />
                </View>
              )}
            </View>
            <Text
              variant="label"
              align="center"
              color={isSelected ? 'textPrimary' : 'textSecondary'}
            >
              {t(`templates.${templateId}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  group: { flexDirection: 'row', gap: spacing.xs },
  option: { flex: 1, gap: spacing.xs },
  tile: {
    height: 102,
    alignItems: 'center',
    overflow: 'hidden',
    paddingTop: 10,
    borderWidth: 2,
    borderRadius: radius.control,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  selectedTile: {
    borderColor: colors.primary,
    backgroundColor: colors.accentSubtle,
  },
  mark: { position: 'absolute', right: 6, bottom: 6 },
}));
