import { rebuildBusiness } from '../backups/rebuildBusiness';
import { HttpProblem } from '../http/errors';
import { OperatorError } from '../operatorError';
import { openStorage } from './openStorage';
import { storageSettings } from './settings';

export async function restore(file: string): Promise<void> {
  const storage = await openStorage(storageSettings(), { mayMakeKey: false });
  try {
    const { business, asOf } = await rebuildBusiness(storage, file);
    console.log(`Restored ${business?.name} as it was at ${asOf}. Everyone signs in again.`);
    console.log(`Its photos, if you have them, belong in ${storage.files.pathOf(business?.id ?? '', 'photos')}`);
  } catch (error) {
    throw error instanceof HttpProblem ? new OperatorError(`${error.message}. Nothing was changed.`) : error;
  } finally {
    await storage.database.close();
  }
}
