export function createHcpQuery(hcpStatus) {
  return {
    collection: 'users',
    where: [
      ['role', '==', 'hcp'],
      ['hcpStatus', '==', hcpStatus],
    ],
  };
}

/** `hcpStatus` is `verified` or `rejected`. */
export function reviewHcp(functions, { hcpId, hcpStatus }) {
  return functions.call('reviewHcp', { hcpId, hcpStatus });
}
