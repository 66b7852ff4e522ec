import { z } from '@hono/zod-openapi';
import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { Logger } from 'pino';

export const errorSchema = z
  .object({ error: z.object({ code: z.string(), message: z.string() }) })
  .openapi('ErrorResponse');

/** An expected failure. Throw it from a handler or service; `code` is snake_case and stable. */
export class ApiError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'unauthorized', 'The bearer token is missing, expired or revoked');
}

/** Describes the first issue as "path: message". For a union, that is its first option's issue. */
export function formatValidationIssues(
  [issue]: z.ZodError['issues'],
  parentPath: PropertyKey[] = [],
): string {
  if (!issue) return 'Invalid input';
  const path = [...parentPath, ...issue.path];
  if (issue.code === 'invalid_union' && issue.errors[0])
    return formatValidationIssues(issue.errors[0], path);
  return path.length > 0 ? `${path.join('.')}: ${issue.message}` : issue.message;
}

function convertToApiError(error: Error, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError(error.status, 'invalid_request', error.message);
  }
  logger.error({ err: error }, 'Request failed');
  return new ApiError(500, 'internal_error', 'Internal server error');
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    const { status, code, message, headers } = convertToApiError(error, logger);
    return context.json({ error: { code, message } }, status, headers);
  };
}
