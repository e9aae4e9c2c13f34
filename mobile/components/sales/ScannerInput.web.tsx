import { useEffect, useEffectEvent } from 'react';
import { noteUse } from '@/services/core/idleLock';
import type { ScannerInputProps } from './ScannerInput';

/** A scanner's keys come in a burst, so keys left over from longer ago than this are not part of a label. */
const BURST_GAP_MS = 3000;

/** Listens ahead of the page, or the scanner's Enter would press the last button clicked, and its Tab move on. */
export function ScannerInput({ onScan }: ScannerInputProps): null {
  const scan = useEffectEvent(onScan);
  useEffect(() => {
    let code = '';
    let lastAt = 0;
    function listen(event: KeyboardEvent): void {
      if (event.target instanceof HTMLInputElement) return;
      if (event.timeStamp - lastAt > BURST_GAP_MS) code = '';
      lastAt = event.timeStamp;
      if (/^[\p{Nd}A-Za-z./+$%-]$/u.test(event.key)) code += event.key;
      if (!['Enter', 'Tab'].includes(event.key) || !code) return;
      event.preventDefault();
      event.stopPropagation();
      noteUse();
      scan(code);
      code = '';
    }
    window.addEventListener('keydown', listen, true);
    return () => window.removeEventListener('keydown', listen, true);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- An effect event is never a dependency.
  }, []);
  return null;
}
