export { ExpiryBanner } from './ExpiryBanner.js';
export { formatSource, SourceLinks } from './SourceLinks.js';
export { FindingDetail, VerdictCard } from './VerdictCard.js';
