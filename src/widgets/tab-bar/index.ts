export * from './tab-layout';
