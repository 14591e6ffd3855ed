export { createOwnLinksQuery } from './sharing.api.js';
