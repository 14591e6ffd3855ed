export { ExpiryBanner } from './ExpiryBanner.js';
export { CollapsibleSourceLinks, formatSource, SourceLinks } from './SourceLinks.js';
export { VerdictCard } from './VerdictCard.js';
export { VerdictLine } from './VerdictLine.js';
