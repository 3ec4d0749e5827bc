export * from './age';
export * from './endpoints';
export * from './signIn';
export * from './user';
