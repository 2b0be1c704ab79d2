export * from './use-whereabouts';
export * from './whereabouts-note';
