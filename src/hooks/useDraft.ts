import { useCallback, useState } from 'react';
import { draftStore } from '../services/drafts';

export interface Draft<Value> {
  value: Value;
  setValue(value: Value): void;
  /** Removes the stored draft and returns to the initial value. */
  clear(): void;
}

/** Keeps a JSON value under `key` for the signed-in user, across restarts. It is available at the first render. */
export function useDraft<Value>(
  key: string,
  initialValue: Value,
): Draft<Value> {
  const [draft, setDraft] = useState<{ key: string; value?: Value }>(() => ({
    key,
    value: draftStore.get(key),
  }));
  if (draft.key !== key) {
    setDraft({ key, value: draftStore.get(key) });
  }
  const setValue = useCallback(
    (value: Value) => {
      draftStore.set(key, value);
      setDraft({ key, value });
    },
    [key],
  );
  const clear = useCallback(() => {
    draftStore.remove(key);
    setDraft({ key });
  }, [key]);
  return { value: draft.value ?? initialValue, setValue, clear };
}
