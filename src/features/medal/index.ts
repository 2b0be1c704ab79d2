export * from './challenge-medal';
export * from './level-design';
export * from './medal';
export { spokes } from './medal-shapes';
