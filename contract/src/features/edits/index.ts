export * from './differences';
export * from './endpoints';
