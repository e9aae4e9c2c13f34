export * from './apiClient';
export * from './testDatabase';
export * from './testServer';
