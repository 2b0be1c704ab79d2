export * from './map-screen';
