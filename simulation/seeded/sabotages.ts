/** Faults put into the product's source as it is bundled, to show that the simulation notices. No file is changed. */
export const SABOTAGES = {
  // The server forgets which commands it has applied.
  dedupe: {
    file: 'server/src/sync/commandLog.ts',
    edits: [
      ['return this.applied.has(clientId);', 'return false;'],
      // Or the table's primary key would stand in for the check.
      [
        'this.applied.add(clientId);\n    this.newly',
        'if (this.applied.has(clientId)) return;\nthis.applied.add(clientId);\nthis.newly',
      ],
    ],
  },
  // The phone says "saved" while the write is still on its way to the disk.
  'write-before-saved': {
    file: 'mobile/services/sync/commandQueue.ts',
    edits: [
      [
        'await this.store.set(keyOf(item), JSON.stringify(item));',
        'this.store.set(keyOf(item), JSON.stringify(item)).catch(() => undefined);',
      ],
    ],
  },
  // A pull overwrites the copy in place, so that there is no one write that switches from old to new.
  'pointer-switch': {
    file: 'mobile/services/sync/localCopy.ts',
    edits: [['const generation = this.pointer.generation + 1;', 'const generation = 1;']],
  },
} satisfies Record<string, { file: string; edits: [sound: string, broken: string][] }>;

export type Sabotage = keyof typeof SABOTAGES;
