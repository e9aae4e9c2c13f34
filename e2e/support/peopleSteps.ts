import type { Locator } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { ApiUser } from '../../server/src/testing/apiUser';
import { t } from './fixtures';
import type { Phone } from './phone';
import { pressKeys } from './saleSteps';

export interface Employee {
  name: string;
  pin: string;
}

export const typePin = (phone: Phone, pin: string): Promise<void> => pressKeys(phone, pin);

export async function choosePin(phone: Phone, pin: string): Promise<void> {
  await phone.sees(t('people.choosePin'));
  await typePin(phone, pin + pin);
}

/** Adds someone without an address to the team. Resolves to a function that makes them a joining code. */
export async function hireByCode(
  { owner, branchId }: { owner: ApiUser; branchId: string },
  name: string,
  role?: 'manager',
): Promise<() => Promise<string>> {
  const { id } = await owner.run('member.invite', { id: randomUUID(), name, role, branchIds: [branchId] });
  return async () => (await owner.post<{ code: string }>(`/members/${id}/joining-code`)).body.code;
}

export async function joinWith(phone: Phone, code: string): Promise<void> {
  await phone.tap(t('auth.useJoiningCode'));
  await phone.fill(t('auth.joiningCode'), code);
  await phone.tap(t('auth.signIn'));
}

export const switcher = (phone: Phone, name = ''): Locator =>
  phone.role('button', new RegExp(`^${t('people.switch')}: ${name}`));

/** From the list of people. */
export async function unlockAs(phone: Phone, { name, pin }: Employee): Promise<void> {
  await phone.tap(new RegExp(`^${name}`));
  await typePin(phone, pin);
}
