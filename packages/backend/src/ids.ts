import type { Backend } from './backend';

// 32 symbols, so that a byte picks one without bias; none is mistaken for another when read aloud or retyped.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const randomCode = (backend: Backend, length: number): string =>
  Array.from(backend.randomBytes(length), (byte) => ALPHABET[byte % ALPHABET.length]).join('');

/** 100 random bits: a link that holds an id cannot be guessed. */
export const newId = (backend: Backend): string => randomCode(backend, 20).toLowerCase();
