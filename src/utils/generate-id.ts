import { v4 } from 'uuid';

/** A random id for a new entity or request. On a phone, the entry point polyfills `crypto.getRandomValues`. */
export function generateId(): string {
  return v4();
}
