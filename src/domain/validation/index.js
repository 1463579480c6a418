export * from './accountSchemas.js';
export * from './fields.js';
export * from './numberFields.js';
export * from './partSchemas.js';
export * from './serviceSchemas.js';
export * from './taskSchemas.js';
export * from './vehicleSchemas.js';
