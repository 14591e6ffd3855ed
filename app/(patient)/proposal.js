export { ProposalScreen as default } from '../../src/features/proposals/ProposalScreen.js';
