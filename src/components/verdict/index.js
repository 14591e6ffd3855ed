export { ExpiryBanner } from './ExpiryBanner.js';
export { SourceLinks } from './SourceLinks.js';
export { FindingDetail, VerdictCard } from './VerdictCard.js';
