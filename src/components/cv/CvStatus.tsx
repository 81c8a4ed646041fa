import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  findMissingSection,
  type CvContent,
} from '../../services/cv/cvContent';
import { spacing } from '../../theme';
import { Icon, Row, Text } from '../ui';

export function CvStatus({ cv }: { cv: CvContent }): ReactElement {
  const { t } = useTranslation('cv');
  const missingSection = findMissingSection(cv);
  const color = missingSection ? 'accentText' : 'success';
  return (
    <Row gap={spacing.xxs}>
      <Icon
        icon={missingSection ? CircleDashed : Check}
        size={14}
        color={color}
      />
      <Text
        variant="caption"
        weight="semiBold"
        color={color}
        style={styles.label}
      >
        {t(`status.${missingSection ?? 'ready'}`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
