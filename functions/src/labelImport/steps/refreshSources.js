import { applyLabelRevision } from '@dosewave/domain';
import { getQueryData } from '../../support/documents.js';
import { LABEL_PAGE_SIZE } from '../createLabelSource.js';
import { ImportError } from '../ImportError.js';
import { parseLabel } from '../parseLabel.js';
import { createSkipWrite, getStaging } from '../runDocument.js';

/** Asks for one page of the catalog's labels by set id, and stages those with a newer version. */
export async function refreshSources({ db, labelSource }, run) {
  const labelSources = db.collection('sources').where('kind', '==', 'label').orderBy('__name__');
  const remainingSources = run.cursor ? labelSources.startAfter(run.cursor) : labelSources;
  const sources = await getQueryData(remainingSources.limit(LABEL_PAGE_SIZE));

  const records = await labelSource.getLabels(sources.map(({ id }) => id));
  const labels = records.map(parseLabel).filter(Boolean);
  const labelsBySetId = new Map(labels.map((label) => [label.setId, label]));
  const missingSources = sources.filter(({ id }) => !labelsBySetId.has(id));
  const changedSources = sources
    .filter(({ id, version }) => labelsBySetId.get(id)?.version > version)
    .map((source) => applyLabelRevision(source, labelsBySetId.get(source.id)));

  const refresh = {
    totalCount: (await labelSources.count().get()).data().count,
    readCount: run.refresh.readCount + sources.length,
    missingCount: run.refresh.missingCount + missingSources.length,
    changedCount: run.refresh.changedCount + changedSources.length,
  };
  const isLastPage = sources.length < LABEL_PAGE_SIZE;
  // A server that knows none of the labels has confirmed nothing, and must not postpone expiry.
  if (isLastPage && refresh.missingCount === refresh.readCount) {
    throw new ImportError('noLabelsFound', { needsRestart: true });
  }

  const position = isLastPage
    ? { phase: 'discovery', cursor: null }
    : { cursor: sources.at(-1).id };
  return {
    changes: { refresh, ...position },
    writes: [
      ...changedSources.map((source) => [getStaging(db, run).sources.doc(source.id), source]),
      ...missingSources.map((source) =>
        createSkipWrite({ db, run, source, skipReason: 'notFound' }),
      ),
    ],
  };
}
