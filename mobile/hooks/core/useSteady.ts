import { useState } from 'react';

/** The books show a command before the server answers. This keeps what a form showed for as long as it is saving. */
export function useSteady<Value>(value: Value, saving: boolean): Value {
  const [kept, keep] = useState(value);
  if (!saving && kept !== value) keep(value);
  return saving ? kept : value;
}
