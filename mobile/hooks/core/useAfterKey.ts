import { startTransition, useEffect, useState } from 'react';

/** What was typed, once the key itself has been drawn and no other has come for `pauseMs`. It is for work that would hold the key up. */
export function useAfterKey<Typed>(typed: Typed, pauseMs = 0): Typed {
  const [settled, settle] = useState(typed);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(
      () => (timer = setTimeout(() => startTransition(() => settle(typed)), pauseMs)),
    );
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [typed, pauseMs]);
  return settled;
}
