import { installTextDecoder } from '../../src/domain/import/installTextDecoder.js';

installTextDecoder();
