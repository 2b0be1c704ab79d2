/** Builds a value when it is first asked for, so that importing the guide costs no start-up time. */
export function lazy<Value extends object>(build: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= build());
}
