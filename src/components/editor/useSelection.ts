import { useCallback, useState } from 'react';

/** `all` includes the pages not loaded yet. `undefined` is outside selection mode. */
type Selection = string[] | 'all' | undefined;

interface SelectionState {
  selection: Selection;
  setSelection(selection: Selection): void;
  toggleItem(id: string): void;
}

/** Empties the selection when `listKey` changes, so that it never holds items that the list hides. */
export function useSelection(
  items: readonly { id: string }[],
  listKey: string,
): SelectionState {
  const [selection, setSelection] = useState<Selection>();
  const [currentKey, setCurrentKey] = useState(listKey);
  if (currentKey !== listKey) {
    setCurrentKey(listKey);
    setSelection(selection && []);
  }
  const toggleItem = useCallback(
    (id: string) =>
      setSelection((current = []) => {
        const ids = current === 'all' ? items.map(item => item.id) : current;
        return ids.includes(id)
          ? ids.filter(other => other !== id)
          : [...ids, id];
      }),
    [items],
  );
  return { selection, setSelection, toggleItem };
}
