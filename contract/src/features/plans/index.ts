export * from './endpoints';
export * from './fit';
export * from './forms';
export * from './needs';
export * from './plan';
export * from './rsvp';
export * from './tally';
export * from './wording';
