/** Components that run, or show over any screen, for as long as a user is signed in. */
export function SessionEffects({ stage }) {
  if (stage === 'patient') return <></>;
  if (stage === 'hcp') return <></>;
  return null;
}
