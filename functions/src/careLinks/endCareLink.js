import { closeProposal, queryOpenProposals } from '../proposals/proposalDocument.js';
import { EMPTY_PATIENT_FIELDS } from './careLinkDocument.js';

/** Revokes a link and clears its patient data in one write, then withdraws its open proposals. */
export async function endCareLink(context, linkRef) {
  await linkRef.update({ status: 'revoked', ...EMPTY_PATIENT_FIELDS });

  const { patientId, hcpId } = (await linkRef.get()).data();
  const proposals = await queryOpenProposals(context, patientId).get();
  await Promise.all(
    proposals.docs
      .filter((proposal) => proposal.get('prescribedBy') === hcpId)
      .map(({ ref }) => closeProposal(context, ref, 'withdrawn')),
  );
}
