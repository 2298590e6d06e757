import type { ContractSchema, HttpClientOptions } from '@tackle/core';
import { ArraySchema, ObjectSchema, type Schema, ValidationError } from 'yup';

function unknownKeys(schema: unknown, value: unknown, path: string): string[] {
  if (schema instanceof ArraySchema && Array.isArray(value)) {
    return value.flatMap((item, index) => unknownKeys(schema.innerType, item, `${path}[${index}]`));
  }
  if (!(schema instanceof ObjectSchema)) return [];
  return Object.entries(Object(value)).flatMap(([key, item]) =>
    Object.hasOwn(schema.fields, key) ? unknownKeys(schema.fields[key], item, `${path}.${key}`) : `${path}.${key}`,
  );
}

/** Every way in which a reply differs from its schema. Nothing is cast, and an unknown key counts, as it may be a leak. */
export function replyFaults(schema: Schema, reply: unknown): string[] {
  const faults = unknownKeys(schema, reply, 'reply').map((path) => `${path} is not in the contract`);
  try {
    schema.validateSync(reply, { strict: true, abortEarly: false, disableStackTrace: true });
    return faults;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return [...faults, ...error.errors];
  }
}

export type ReplyCheck = (route: string, schema: Schema, reply: unknown) => void;

/** Client options that pass every reply of a contract's routes to `check`. */
export function checkingReplies(contract: object, check: ReplyCheck): HttpClientOptions {
  return {
    interceptors: [
      async ({ next, path }) => {
        const reply = await next();
        const route = path.reduce((router, name) => Reflect.get(router, name), contract);
        const { outputSchema } = (route as { '~orpc': { outputSchema: ContractSchema } })['~orpc'];
        check(path.join('.'), outputSchema.yup, reply);
        return reply;
      },
    ],
  };
}
