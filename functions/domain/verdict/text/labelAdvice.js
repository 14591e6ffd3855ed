/** The catalog's advice is written for the time before a dose, so a taken danger needs a first step. */
export function getLabelAdvice({ finding, isTaken }) {
  if (!isTaken || finding.severity !== 'danger') return finding.advice;
  return `Call your prescriber or pharmacist now, unless they have already approved this. ${finding.advice}`;
}
