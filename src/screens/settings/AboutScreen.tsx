import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { QueryBoundary } from '../../components/QueryBoundary';
import {
  Card,
  Logo,
  Screen,
  ScreenHeader,
  SectionHeader,
  Skeleton,
  Stack,
  Text,
} from '../../components/ui';
import { useOperator } from '../../hooks/queries/useLegal';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

const NOTICES = ['independence', 'credits'] as const;

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation(['settings', 'common']);
  const operatorQuery = useOperator();
  return (
    <Screen
      header={
        <ScreenHeader onBack={navigation.goBack} title={t('about.title')} />
      }
    >
      <Stack align="center" gap={spacing.xs}>
        <Logo size={72} />
        <Text variant="title">{t('common:appName')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('about.version', { version })}
        </Text>
      </Stack>
      <Card gap={spacing.xs}>
        <SectionHeader title={t('about.operator')} />
        <QueryBoundary
          compact
          query={operatorQuery}
          skeleton={<Skeleton height={66} />}
        >
          {({ name, postalAddress, contactEmail }) => (
            <Text selectable variant="bodySecondary" color="textSecondary">
              {[name, postalAddress, contactEmail].join('\n')}
            </Text>
          )}
        </QueryBoundary>
      </Card>
      {NOTICES.map(notice => (
        <Card key={notice} gap={spacing.xs}>
          <SectionHeader title={t(`about.${notice}.title`)} />
          <Text variant="bodySecondary" color="textSecondary">
            {t(`about.${notice}.text`)}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}
