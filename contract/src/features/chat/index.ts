export * from './conversations';
export * from './frames';
export * from './messages';
