/** The `ics` library needs the global `crypto.getRandomValues`, which Hermes does not have. */
import { getRandomValues } from 'expo-crypto';

if (!('crypto' in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues } });
