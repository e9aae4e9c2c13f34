import { Database, type DatabaseLocation } from '../db/database';
import { upgradeDatabase } from './upgradeBooks';

/** Opens a database that this or any earlier release wrote, with its tables and its books brought up to date. */
export async function openDatabase(location: DatabaseLocation): Promise<Database> {
  const database = await Database.open(location);
  try {
    await upgradeDatabase(database, (businessId) =>
      console.error(`Upgrading the books of business ${businessId}. Allow a minute for every 100,000 sales.`),
    );
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
