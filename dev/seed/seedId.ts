import {createHash} from 'node:crypto';

/** Returns the same UUID for the same user and `key`, which makes a repeated seed a no-op. */
export function createSeedId(userId: string, key: string): string {
  return createHash('sha256')
    .update(`${userId}:${key}`)
    .digest('hex')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}
