import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

/**
 * ensure-string decodes with the global TextDecoder. Expo's supports only UTF-8, and Node 20's
 * decodes the Windows-1252 bytes 0x80 to 0x9F (such as the euro sign) as control characters.
 */
export function installTextDecoder() {
  globalThis.TextDecoder = TextDecoder;
}
