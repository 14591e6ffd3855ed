/** The one query behind the patient list, the Alerts tab and the danger banner. */
export function createPatientLinksQuery(hcpId) {
  return {
    collection: 'careLinks',
    where: [
      ['hcpId', '==', hcpId],
      ['status', '==', 'active'],
    ],
  };
}
