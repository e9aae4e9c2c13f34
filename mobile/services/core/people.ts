import { can, type SignedIn } from '@butcher/domain';
import { currentLanguage } from '@/locales';
import { useSessionStore, type Person, type PinLock } from '@/stores/sessionStore';
import { secureStorage } from '../device/secureStorage';
import { readStored } from '../sync/storedJson';

// The secure store is meant for small values, so each person has a key of their own.
const LIST_KEY = 'people';
const keyOf = (userId: string): string => `person.${userId}`;
/** Where the first release kept its one sign-in. */
const SOLE_SESSION_KEY = 'session';

export const personWith = (userId: string | undefined): Person | undefined =>
  useSessionStore.getState().people.find((person) => person.userId === userId);

function setPeople(people: Person[]): void {
  secureStorage.set(LIST_KEY, JSON.stringify(people.map(({ userId }) => userId)));
  useSessionStore.setState({ people });
}

export function savePerson(person: Person): void {
  secureStorage.set(keyOf(person.userId), JSON.stringify(person));
  const { people } = useSessionStore.getState();
  const known = people.some(({ userId }) => userId === person.userId);
  setPeople(known ? people.map((other) => (other.userId === person.userId ? person : other)) : [...people, person]);
}

export function changePerson(userId: string | undefined, changes: Partial<Person>): void {
  const person = personWith(userId);
  if (person && JSON.stringify(person) !== JSON.stringify({ ...person, ...changes }))
    savePerson({ ...person, ...changes });
}

export async function forgetPerson(userId: string): Promise<void> {
  setPeople(useSessionStore.getState().people.filter((person) => person.userId !== userId));
  await secureStorage.remove(keyOf(userId));
}

export function personOf(session: SignedIn, pin: PinLock | null): Person {
  const { userId, role, branchIds } = session;
  const name = personWith(userId)?.name ?? '';
  // Each pull brings the branches, and an owner may have many.
  const kept = { ...session, branchIds: [] };
  const workplaces = role && can({ role }, 'workInAllBranches') ? [] : branchIds;
  return { userId, name, role, branchIds: workplaces, language: currentLanguage(), session: kept, pin, approver: null };
}

export function loadPeople(): Person[] {
  const ids = readStored<string[]>(secureStorage.get(LIST_KEY)) ?? [];
  useSessionStore.setState({ people: ids.flatMap((id) => readStored<Person>(secureStorage.get(keyOf(id))) ?? []) });
  const sole = readStored<SignedIn>(secureStorage.get(SOLE_SESSION_KEY));
  if (sole) {
    savePerson(personOf(sole, null));
    void secureStorage.remove(SOLE_SESSION_KEY);
  }
  return useSessionStore.getState().people;
}
