import { useEffect } from 'react';
import { useLanguage } from '../../i18n';
import { queryClient } from '../../services/queryClient';
import { refreshOldDownloads } from '../../services/study/downloads';
import { bookmarksQuery } from '../../services/study/queries';
import { writeQueue } from '../../services/writeQueue';
import { applyBookmarkWrite } from '../queries/useBookmarks';
import { cacheMistakeCard } from '../queries/useMistakeCards';
import { scheduleReminder, useReminder } from '../study/useReminder';
import { useIsOnline } from '../useIsOnline';

/** Runs the study feature's listeners for the whole session. */
export function useStudySetup(): void {
  const isOnline = useIsOnline();
  const language = useLanguage();
  const { state: reminder } = useReminder();

  useEffect(
    () =>
      writeQueue.onSuccess('put', '/notes/{id}/bookmark', (_result, write) =>
        queryClient.setQueryData(
          bookmarksQuery.queryKey,
          notes => notes && applyBookmarkWrite(notes, write),
        ),
      ),
    [],
  );

  useEffect(
    () => writeQueue.onSuccess('post', '/mistake-cards', cacheMistakeCard),
    [],
  );

  useEffect(() => {
    if (isOnline) {
      refreshOldDownloads().catch(console.warn);
    }
  }, [isOnline]);

  // A scheduled notification keeps its text, so a change of language schedules it again.
  useEffect(() => {
    if (reminder?.permission === 'granted' && reminder.preference.isEnabled) {
      scheduleReminder(reminder.preference).catch(console.error);
    }
  }, [reminder, language]);
}
