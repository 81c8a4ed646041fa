import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../theme';
import { Button, Card, RichText } from '../ui';

const SPEAKER_NAMES: Record<string, string> = {
  W: 'Woman',
  M: 'Man',
  M2: 'Man 2',
};

function formatTurn(turn: string): string {
  return turn.replace(
    /^(W|M2?):/,
    (_, speaker: string) => `**${SPEAKER_NAMES[speaker]}:**`,
  );
}

interface TranscriptProps {
  text: string;
  isInitiallyOpen: boolean;
}

export function Transcript({
  text,
  isInitiallyOpen,
}: TranscriptProps): ReactElement {
  const { t } = useTranslation('practice');
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <>
      <Button
        variant="text"
        icon={isOpen ? ChevronUp : ChevronDown}
        label={t(
          isOpen ? 'question.hideTranscript' : 'question.showTranscript',
        )}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <Card gap={spacing.xs}>
          {text
            .trim()
            .split('\n')
            .map((turn, index) => (
              <RichText key={index} text={formatTurn(turn)} />
            ))}
        </Card>
      )}
    </>
  );
}
