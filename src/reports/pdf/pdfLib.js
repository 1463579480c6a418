// pdf-lib's ES build imports a tslib 1 wrapper that throws under Metro. This is its `main` entry.
export * from 'pdf-lib/cjs/index.js';
