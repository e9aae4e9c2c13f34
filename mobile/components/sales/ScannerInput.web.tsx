import { useEffect, useEffectEvent } from 'react';
import type { ScannerInputProps } from './ScannerInput';

/** A scanner's keys come in a burst, so digits left over from longer ago than this are not part of a label. */
const BURST_GAP_MS = 3000;

/** Listens ahead of the page, or the scanner's Enter would press whichever button was last clicked. */
export function ScannerInput({ onScan }: ScannerInputProps): null {
  const scan = useEffectEvent(onScan);
  useEffect(() => {
    let digits = '';
    let lastAt = 0;
    function listen(event: KeyboardEvent): void {
      if (event.target instanceof HTMLInputElement) return;
      if (event.timeStamp - lastAt > BURST_GAP_MS) digits = '';
      lastAt = event.timeStamp;
      if (/^\p{Nd}$/u.test(event.key)) digits += event.key;
      if (event.key !== 'Enter' || !digits) return;
      event.preventDefault();
      event.stopPropagation();
      scan(digits);
      digits = '';
    }
    window.addEventListener('keydown', listen, true);
    return () => window.removeEventListener('keydown', listen, true);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- An effect event is never a dependency.
  }, []);
  return null;
}
