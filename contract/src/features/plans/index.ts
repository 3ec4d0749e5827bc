export * from './endpoints';
export * from './forms';
export * from './plan';
export * from './rsvp';
export * from './tally';
export * from './wording';
