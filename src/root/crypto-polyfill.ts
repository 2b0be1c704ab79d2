import { getRandomValues, randomUUID } from 'expo-crypto';

// Hermes has no Web Crypto, and ical-generator calls `crypto.randomUUID` for every event.
globalThis.crypto ??= { getRandomValues, randomUUID } as Crypto;
