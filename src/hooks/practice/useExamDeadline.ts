import { useEffect, useState } from 'react';
import {
  getAttemptKey,
  type Attempt,
} from '../../services/practice/attemptCache';
import { queryClient } from '../../services/queryClient';
import { getServerNow } from '../../services/serverClock';

const TICK_INTERVAL_MS = 250;
const EXPIRY_CHECK_INTERVAL_MS = 1000;

function getRemainingSeconds(endsAt: string): number {
  return Math.max(Math.ceil((Date.parse(endsAt) - getServerNow()) / 1000), 0);
}

/** Returns `select` of the seconds left on the server's clock, and renders only when that value changes. */
export function useRemainingTime<Value>(
  endsAt: string,
  select: (remainingSeconds: number) => Value,
): Value {
  const [value, setValue] = useState(() => select(getRemainingSeconds(endsAt)));
  useEffect(() => {
    const timer = setInterval(
      () => setValue(select(getRemainingSeconds(endsAt))),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [endsAt, select]);
  return value;
}

function isZero(seconds: number): boolean {
  return seconds === 0;
}

/** Reports whether the time is up. It then refetches the exam until the server, which alone decides, has expired it. */
export function useIsTimeUp({
  id,
  startedAt,
  endsAt = startedAt,
}: Attempt): boolean {
  const isTimeUp = useRemainingTime(endsAt, isZero);
  useEffect(() => {
    if (!isTimeUp) {
      return undefined;
    }
    function refetchExam(): void {
      queryClient.refetchQueries(
        { queryKey: getAttemptKey(id) },
        { cancelRefetch: false },
      );
    }
    refetchExam();
    const timer = setInterval(refetchExam, EXPIRY_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [id, isTimeUp]);
  return isTimeUp;
}
