/** A rejection handler for an operation that is retried later or whose failure loses nothing. */
export function ignoreError(): void {}
