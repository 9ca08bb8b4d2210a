import { z } from 'zod';
import { countSchema, idSchema, instantSchema } from './fields.js';

/** The most changes in one sync request, and the most records in one page of the reply. */
export const SYNC_BATCH_SIZE = 500;

export const registerRequestSchema = z.strictObject({ address: z.string() });

export const loginRequestSchema = z.strictObject({
  address: z.string(),
  code: z.string(),
});

// Records are validated one by one, so that an invalid record does not block its batch.
export const syncRequestSchema = z.strictObject({
  cursor: countSchema,
  changes: z.array(z.unknown()),
});

// Reply schemas ignore unknown fields, so that a later server can add some.

export const registerReplySchema = z.object({ expiresInSeconds: countSchema });

export const loginReplySchema = z.object({
  accountId: idSchema,
  token: z.string().min(1),
});

export const emptyReplySchema = z.object({});

export const syncReplySchema = z.object({
  records: z.array(z.unknown()),
  cursor: countSchema,
  latestCursor: countSchema,
  refused: z.array(
    z.object({
      index: countSchema,
      code: z.string(),
      suggestedUpdatedAt: instantSchema.optional(),
    }),
  ),
});

export const errorReplySchema = z.object({
  error: z.object({
    code: z.string(),
    retryAfterSeconds: countSchema.optional(),
  }),
});
