export * from './callableSchemas.js';
export * from './careLinks.js';
