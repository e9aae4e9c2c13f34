export * from './apiUser';
export * from './bookDifferences';
export * from './testDatabase';
export * from './testServer';
