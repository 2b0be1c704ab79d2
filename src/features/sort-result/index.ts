export * from './answer-card';
export * from './guide-answer';
export * from './rule-chips';
export * from './rule-list';
export * from './stream-heading';
export * from './where-to-bring';
