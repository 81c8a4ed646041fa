import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePublicDecks } from '../../hooks/queries/useEditorContent';
import type { FileTarget } from '../../hooks/queries/useEditorFiles';
import { QueryBoundary } from '../QueryBoundary';
import { SegmentedControl, SelectField, Skeleton } from '../ui';

const KINDS = ['questions', 'cards', 'offers'] as const;

interface ImportTargetFieldsProps {
  target: FileTarget;
  onChange(target: FileTarget): void;
}

export function ImportTargetFields({
  target,
  onChange,
}: ImportTargetFieldsProps): ReactElement {
  const { t } = useTranslation('editor');
  const decksQuery = usePublicDecks();
  return (
    <>
      <SegmentedControl
        options={KINDS.map(kind => ({
          value: kind,
          label: t(`import.kinds.${kind}`),
        }))}
        value={target.kind}
        onChange={kind => onChange({ ...target, kind })}
      />
      {target.kind === 'cards' && (
        <QueryBoundary
          compact
          query={decksQuery}
          skeleton={<Skeleton height={56} />}
        >
          {decks => (
            <SelectField
              label={t('deck.label')}
              hint={decks.length === 0 ? t('import.noDeck') : undefined}
              disabled={decks.length === 0}
              options={decks.map(({ id, title }) => ({
                value: id,
                label: title,
              }))}
              value={target.deckId}
              onChange={deckId => onChange({ ...target, deckId })}
            />
          )}
        </QueryBoundary>
      )}
    </>
  );
}
