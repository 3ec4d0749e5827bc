export * from './endpoints';
export * from './forms';
export * from './plan';
export * from './tally';
export * from './wording';
