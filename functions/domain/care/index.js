export * from './callableSchemas.js';
export * from './careLinks.js';
export * from './linkSummary.js';
export * from './proposals.js';
