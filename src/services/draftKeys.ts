const getKeySuffix = (userId: string): string => `:v1:${userId}`;

export function getDraftKey(name: string, userId: string): string {
  return name + getKeySuffix(userId);
}

export function isDraftKey(key: string, userId: string): boolean {
  return key.endsWith(getKeySuffix(userId));
}
