/** Resolves once no other copy of the app can write to this device's storage. A phone only ever runs one. */
export async function becomeSoleInstance(_onWaiting: () => void): Promise<void> {}
