export { ExpiryBanner } from './ExpiryBanner.js';
export { formatSource, SourceLinks } from './SourceLinks.js';
export { VerdictCard } from './VerdictCard.js';
