import { OpenAPIHono, type z } from '@hono/zod-openapi';
import { ApiError, errorSchema, formatValidationIssues } from './errors.js';

/** Creates a router that answers a failed validation with 400 `invalid_request`. */
export function createRouter() {
  return new OpenAPIHono({
    defaultHook: (result) => {
      if (!result.success) {
        throw new ApiError(400, 'invalid_request', formatValidationIssues(result.error.issues));
      }
    },
  });
}

export function describeJsonBody<Schema extends z.ZodType>(schema: Schema) {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
) {
  return { description, content: { 'application/json': { schema } } };
}

export function describeErrorResponse(description: string) {
  return describeJsonResponse(errorSchema, description);
}

export const SESSION_ERROR_RESPONSES = {
  400: describeErrorResponse('`invalid_request`'),
  401: describeErrorResponse('`unauthorized`: the token is missing, expired or revoked'),
};

export const LOOKUP_ERROR_RESPONSES = {
  ...SESSION_ERROR_RESPONSES,
  429: describeErrorResponse('`rate_limited`'),
};
