import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import {
  addMistakeCard,
  useIsInMistakes,
} from '../../hooks/queries/useMistakeCards';
import { Button } from '../ui';
import { showSaveError } from './showSaveError';

interface AddToMistakesButtonProps {
  /** A question whose answer is already queued or sent, or one of a finished attempt. */
  questionId: string;
  style?: StyleProp<ViewStyle>;
}

export function AddToMistakesButton({
  questionId,
  style,
}: AddToMistakesButtonProps): ReactElement {
  const { t } = useTranslation('study');
  const isAdded = useIsInMistakes(questionId);
  return (
    <Button
      small
      variant="tonal"
      icon={isAdded ? Check : Layers}
      label={t(isAdded ? 'mistakes.added' : 'mistakes.add')}
      disabled={isAdded}
      onPress={() => addMistakeCard(questionId).catch(showSaveError)}
      style={style}
    />
  );
}
