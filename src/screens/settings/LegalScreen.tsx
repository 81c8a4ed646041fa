import { useTranslation } from 'react-i18next';
import { QueryBoundary } from '../../components/QueryBoundary';
import {
  Screen,
  ScreenHeader,
  SectionHeader,
  SkeletonList,
  Stack,
  Text,
} from '../../components/ui';
import { useLegalDocument } from '../../hooks/queries/useLegal';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { useFormat } from '../../utils/format';

/** Also shown before sign-in, so it must not read the current user. */
export function LegalScreen({ navigation, route }: ScreenProps<'Legal'>) {
  const { t } = useTranslation(['settings', 'auth']);
  const { formatDate } = useFormat();
  const { document } = route.params;
  const documentQuery = useLegalDocument(document);
  return (
    <Screen
      gap={spacing.lg}
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          title={t(`auth:legal.${document}`)}
        />
      }
    >
      <QueryBoundary
        query={documentQuery}
        skeleton={<SkeletonList variant="text" />}
      >
        {({ updatedOn, sections }) => (
          <>
            <Text variant="caption" color="textSecondary">
              {t('legalVersion', { date: formatDate(updatedOn, 'long') })}
            </Text>
            {sections.map(({ heading, paragraphs }) => (
              <Stack key={heading} gap={spacing.xs}>
                <SectionHeader title={heading} />
                {paragraphs.map(paragraph => (
                  <Text key={paragraph} selectable variant="bodySecondary">
                    {paragraph}
                  </Text>
                ))}
              </Stack>
            ))}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
