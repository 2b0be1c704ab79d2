export * from './celebration';
