/** `credentials` is `{ licenceNumber, specialty }`. */
export function resubmitCredentials(functions, credentials) {
  return functions.call('resubmitCredentials', credentials);
}
