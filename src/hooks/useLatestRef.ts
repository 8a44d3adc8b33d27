import { useLayoutEffect, useRef, type RefObject } from 'react';

/** Gives a stable or asynchronous callback the `value` of the latest render. */
export function useLatestRef<Value>(value: Value): Readonly<RefObject<Value>> {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
