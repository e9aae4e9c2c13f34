import { LIMITS } from '../books/limits';

/** What someone is called until the owner gives them a name. */
export function nameFromEmail(email: string): string {
  return email.slice(0, Math.min(email.lastIndexOf('@'), LIMITS.name));
}
