declare const holds: unique symbol;

/** A text column that holds JSON of a known shape. */
export type Json<Value> = string & { [holds]: Value };

export const toJson = <Value>(value: Value) => JSON.stringify(value) as Json<Value>;

export const fromJson = <Value>(json: Json<Value>): Value => JSON.parse(json);
