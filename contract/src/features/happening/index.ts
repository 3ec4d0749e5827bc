export * from './days';
export * from './feed';
export * from './posts';
export * from './sponsoredCards';
