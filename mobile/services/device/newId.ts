import { timeOrderedId } from '@butcher/domain';
import { randomUUID } from 'expo-crypto';

export function newId(): string {
  return timeOrderedId(randomUUID(), Date.now());
}
