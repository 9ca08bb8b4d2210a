import express from 'express';
import { HttpError } from '../httpError.js';
import { MAX_BODY_DEPTH } from '../limits.js';

function exceedsDepth(value, maxDepth) {
  if (value === null || typeof value !== 'object') {
    return false;
  }
  return (
    maxDepth === 0 ||
    Object.values(value).some(child => exceedsDepth(child, maxDepth - 1))
  );
}

function createMediaTypeError() {
  return new HttpError(
    415,
    'jsonRequired',
    'The body must be application/json in UTF-8',
  );
}

// The parser's own messages quote the body.
function translateParserError(error, maxBytes) {
  if (error.status === 413) {
    return new HttpError(
      413,
      'bodyTooLarge',
      `The body exceeds ${maxBytes} bytes`,
    );
  }
  return error.status === 415
    ? createMediaTypeError()
    : new HttpError(400, 'jsonInvalid', 'The body is not valid JSON');
}

function findBodyError(body, schema) {
  if (body === undefined) {
    return createMediaTypeError();
  }
  if (exceedsDepth(body, MAX_BODY_DEPTH)) {
    return new HttpError(
      400,
      'bodyTooDeep',
      `The body is nested more than ${MAX_BODY_DEPTH} levels`,
    );
  }
  const issue = schema.safeParse(body).error?.issues[0];
  return (
    issue &&
    new HttpError(
      400,
      'requestInvalid',
      `${issue.path.join('.') || 'body'}: ${issue.message}`,
    )
  );
}

/** Middleware that continues only if `request.body` is JSON that matches `schema`. */
export function createBodyParser(schema, maxBytes) {
  const parseJson = express.json({ limit: maxBytes });
  return (request, response, next) =>
    parseJson(request, response, error =>
      next(
        error
          ? translateParserError(error, maxBytes)
          : findBodyError(request.body, schema),
      ),
    );
}
