import { Refusal, type RefusalCode } from '@tackle/core';

/** `ok`, or the code of the refusal. Any other failure is thrown. */
export const outcomeOf = (call: Promise<unknown>): Promise<RefusalCode | 'ok'> =>
  call.then(
    () => 'ok',
    (error: unknown) => {
      if (error instanceof Refusal) return error.code;
      throw error;
    },
  );
