export * from './conversations';
export * from './frames';
export * from './groups';
export * from './messages';
