export * from './apiClient';
export * from './bookDifferences';
export * from './testDatabase';
export * from './testServer';
