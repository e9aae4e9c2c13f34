import { REFUSALS, type Problem, type Refusal } from '@butcher/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { isOutage } from '../db/outage';

const STATUS = {
  INVALID: 400,
  UNAUTHENTICATED: 401,
  MEMBER_REMOVED: 401,
  FORBIDDEN: 403,
  BUSINESS_DISABLED: 403,
  SIGN_UP_CLOSED: 403,
  NOT_FOUND: 404,
  ALREADY_EXISTS: 409,
  BACKUP_UNREADABLE: 409,
  TOO_LARGE: 413,
  RATE_LIMITED: 429,
  INTERNAL: 500,
  UNAVAILABLE: 503,
  MAIL_FAILED: 503,
} as const;

export class HttpProblem extends Error {
  constructor(
    readonly code: keyof typeof STATUS,
    message: string,
    readonly details?: Problem['details'],
  ) {
    super(message);
  }
}

export function problemOf({ code, details }: Refusal): Problem {
  const cause = code === 'INVALID' ? `: ${details.field}: ${details.reason}` : '';
  return { code, message: REFUSALS[code] + cause, details };
}

function asHttpProblem(error: FastifyError): HttpProblem {
  if (error instanceof HttpProblem) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [issue] = error.validation;
    const field = issue?.instancePath.slice(1).replaceAll('/', '.') || (error.validationContext ?? '');
    return new HttpProblem('INVALID', `${field}: ${issue?.message}`, { field });
  }
  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413) return new HttpProblem('TOO_LARGE', message);
  if (statusCode < 500) return new HttpProblem('INVALID', message);
  if (isOutage(error)) return new HttpProblem('UNAVAILABLE', 'The database or disk is not available; try again');
  return new HttpProblem('INTERNAL', 'The server failed');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details } = asHttpProblem(error);
  if (STATUS[code] >= 500) request.log.error(error);
  void reply.status(STATUS[code]).send({ error: { code, message, details } });
}
