import { TextDecoder } from 'node:util';

// In Node, @exodus/bytes assumes at import that the global TextDecoder is Node's own.
// jest-expo has replaced it with one that supports only UTF-8.
globalThis.TextDecoder = TextDecoder;
jest.requireActual('../../src/domain/import/installTextDecoder.js').installTextDecoder();
