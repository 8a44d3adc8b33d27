/** Returns a function that calls `createValue` once for each object, and keeps the value as long as the object lives. */
export function memoizeByObject<Key extends object, Value>(
  createValue: (key: Key) => Value,
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return key => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
}
