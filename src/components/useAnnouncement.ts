import { useEffect } from 'react';

import { announce } from './platform/announce';

const PAUSE_MS = 300;

/** Has a screen reader say `text` once it holds still, and not over every tap or letter typed. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text === undefined) return;
    const timer = setTimeout(() => announce(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
}
