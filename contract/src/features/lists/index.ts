export * from './endpoints';
export * from './list';
