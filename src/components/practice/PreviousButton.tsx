import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sizes } from '../../theme';
import { IconButton } from '../ui';

interface PreviousButtonProps {
  index: number;
  onSelect: (index: number) => void;
}

export function PreviousButton({
  index,
  onSelect,
}: PreviousButtonProps): ReactElement {
  const { t } = useTranslation('practice');
  return (
    <IconButton
      icon={ChevronLeft}
      size={sizes.button}
      label={t('question.previous')}
      disabled={index === 0}
      onPress={() => onSelect(index - 1)}
    />
  );
}
