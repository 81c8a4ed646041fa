import type { ReactElement } from 'react';
import type { Schemas } from '../../services/apiTypes';
import { spacing } from '../../theme';
import { ListGroup, PagedList, type PagedListProps } from '../ui';
import { NoteRow } from './NoteRow';

type NoteListProps = Omit<PagedListProps<Schemas['NoteSummary']>, 'renderItem'>;

/** A virtualised list of notes from any subject. */
export function NoteList(props: NoteListProps): ReactElement {
  return (
    <PagedList
      {...props}
      gap={spacing.xs}
      renderItem={({ item }) => (
        <ListGroup>
          <NoteRow note={item} showsSubject />
        </ListGroup>
      )}
    />
  );
}
