export type Engine = 'sqlite' | 'postgres';

export function commonColumns(engine: Engine) {
  const seq = `seq ${engine === 'sqlite' ? 'integer' : 'bigint generated always as identity'} primary key`;
  return { seq, entity: `${seq}, id text not null unique, "createdAt" bigint not null` };
}
