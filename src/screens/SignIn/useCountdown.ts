import {useEffect, useState} from 'react';

/** Counts by timestamps, because timers stop while the rider is in the mail app. */
export function useCountdown(durationS: number): {
  remainingS: number;
  restart: () => void;
} {
  const [startMs, setStartMs] = useState(Date.now);
  const [elapsedS, setElapsedS] = useState(0);
  const isRunning = elapsedS < durationS;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(
      () => setElapsedS(Math.round((Date.now() - startMs) / 1000)),
      1000,
    );
    return () => clearInterval(timer);
  }, [isRunning, startMs]);

  return {
    remainingS: Math.max(0, durationS - elapsedS),
    restart() {
      setStartMs(Date.now());
      setElapsedS(0);
    },
  };
}
