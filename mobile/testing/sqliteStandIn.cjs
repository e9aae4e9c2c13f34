// The part of expo-sqlite that the app uses, over a real SQLite file.
const Sqlite = require('better-sqlite3');
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

const folder = () => (globalThis.sqliteFolder ??= mkdtempSync(join(tmpdir(), 'butcher-phone-')));

async function openDatabaseAsync(name) {
  const sqlite = new Sqlite(join(folder(), name));
  return {
    execAsync: async (text) => void sqlite.exec(text),
    runAsync: async (text, ...values) => sqlite.prepare(text).run(...values),
    getAllAsync: async (text, ...values) => sqlite.prepare(text).all(...values),
    getFirstAsync: async (text, ...values) => sqlite.prepare(text).get(...values) ?? null,
    closeAsync: async () => void sqlite.close(),
    async withTransactionAsync(work) {
      sqlite.exec('begin');
      await work().then(
        () => sqlite.exec('commit'),
        (error) => {
          sqlite.exec('rollback');
          throw error;
        },
      );
    },
  };
}

module.exports = { openDatabaseAsync, deleteDatabaseAsync: async (name) => rmSync(join(folder(), name)), folder };
