export * from './coverage-banner';
export * from './drop-point-map';
export * from './drop-point-row';
export * from './drop-point-sheet';
export * from './filter-chips';
export * from './no-points';
export * from './use-drop-points';
export * from './use-point-filter';
