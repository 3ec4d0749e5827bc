export * from './checksum';
export * from './endpoints';
export * from './list';
