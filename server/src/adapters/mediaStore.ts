/** Binary storage. A `storageKey` is a relative path that the server generates. */
export interface MediaStore {
  /** Resolves when `content` is durable. A failure leaves no partial object. */
  put(storageKey: string, content: Buffer): Promise<void>;
  /** Returns null when the object does not exist. */
  get(storageKey: string): Promise<Buffer<ArrayBuffer> | null>;
  /** Succeeds when the object does not exist. */
  delete(storageKey: string): Promise<void>;
}
