import type { Api } from './api';
import { HttpProblem } from './errors';

/** Enough for any body but a push or a photo, whose routes say their own. */
export const SMALL_BODY_BYTES = 16 * 1024;
/** Three times what the largest real push has. Parsing costs by these far more than by bytes. */
const MAX_BRACKETS = 150_000;

function hasTooManyBrackets(text: string): boolean {
  if (text.length <= MAX_BRACKETS) return false;
  const brackets = /[[{]/g;
  for (let count = 0; brackets.test(text);) if (++count > MAX_BRACKETS) return true;
  return false;
}

export function readJsonBodies(api: Api): void {
  // A `__proto__` key is then one more unknown key, which the schemas drop. Refusing it would fail a whole push.
  const parse = api.getDefaultJsonParser('ignore', 'ignore');
  api.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text: string, done) =>
    hasTooManyBrackets(text)
      ? done(new HttpProblem('TOO_LARGE', `A body has at most ${MAX_BRACKETS} lists and objects`))
      : parse(request, text, done),
  );
}
