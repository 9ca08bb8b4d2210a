import { z } from 'zod';
import { daySchema, idSchema, instantSchema } from './fields.js';

function createKindSchemas(kind, { isDayScoped, fields, invariant }) {
  const envelope = {
    kind: z.literal(kind),
    id: idSchema,
    updatedAt: instantSchema,
    ...(isDayScoped && { day: daySchema }),
  };
  const live = z.strictObject({ ...envelope, deletedAt: z.null(), ...fields });
  return {
    live: invariant
      ? live.refine(invariant.isSatisfied, invariant.message)
      : live,
    tombstone: z.strictObject({ ...envelope, deletedAt: instantSchema }),
  };
}

/**
 * @param kinds Map of kind name to `{ fields, isDayScoped?, invariant? }`.
 * @returns A function that returns the first error in a record, or null if it is valid.
 */
export function createRecordValidator(kinds) {
  const schemasByKind = new Map(
    Object.entries(kinds).map(([kind, definition]) => [
      kind,
      createKindSchemas(kind, definition),
    ]),
  );

  return function findRecordError(record) {
    const schemas = schemasByKind.get(record?.kind);
    if (!schemas) {
      return 'kind: unknown record kind';
    }
    const schema = record.deletedAt === null ? schemas.live : schemas.tombstone;
    const issue = schema.safeParse(record).error?.issues[0];
    return issue
      ? `${issue.path.join('.') || 'record'}: ${issue.message}`
      : null;
  };
}
