export * from './commandBuilders';
export * from './testShop';
