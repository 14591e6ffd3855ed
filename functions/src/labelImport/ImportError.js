/**
 * An expected failure that ends a run. `failure` is stored for the admin's screen, so it holds no
 * URL or response text. With `needsRestart`, the run's progress is unusable and is not resumed.
 */
export class ImportError extends Error {
  constructor(reason, { httpStatus = null, needsRestart = false } = {}) {
    super(`Label import failed with reason=${reason}, httpStatus=${httpStatus}`);
    this.name = 'ImportError';
    this.failure = { reason, httpStatus, needsRestart };
  }
}
