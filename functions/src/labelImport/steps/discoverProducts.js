import { buildLabelSource } from '@dosewave/domain';
import { getQueryData } from '../../support/documents.js';
import { ImportError } from '../ImportError.js';
import { parseLabel } from '../parseLabel.js';
import { buildCandidates, getLabelSkipReason, selectNewDrugs } from '../products/selectNewDrugs.js';
import { formatSentenceCase } from '../products/substanceNames.js';
import { createSkipWrite, getStaging } from '../runDocument.js';

/** The generic name of a homeopathic product lists dozens of substances. */
const MAX_TITLE_LENGTH = 120;

function createSource({ genericName, ...label }) {
  const title = formatSentenceCase(genericName ?? 'Unnamed product').slice(0, MAX_TITLE_LENGTH);
  return { ...buildLabelSource({ ...label, title }), isCited: false };
}

/** Returns the drugs of the candidates' groups: the published ones, then those that `run` staged. */
async function loadListedDrugs({ db, run, catalog, candidates }) {
  const groupIds = new Set(candidates.flatMap(({ drugs }) => drugs.map((drug) => drug.groupId)));
  const groups = await Promise.all(
    [...groupIds].map(async (groupId) => [
      ...catalog.getGroupDrugs(groupId),
      ...(await getQueryData(getStaging(db, run).drugs.where('groupId', '==', groupId))),
    ]),
  );
  return groups.flat();
}

/** Returns the drugs to stage, and one outcome for each of `records`. */
async function processLabels({ db, labelSource, loadCatalog }, run, records) {
  const labelOutcomes = records
    .map(parseLabel)
    .map((label) => ({ label, addedCount: 0, skipReason: getLabelSkipReason(label) }));
  const labels = labelOutcomes.filter(({ skipReason }) => !skipReason).map(({ label }) => label);

  const catalog = await loadCatalog();
  const productRecords = await labelSource.getProducts(labels.map(({ setId }) => setId));
  const candidates = buildCandidates({ catalog, labels, productRecords });
  const listedDrugs = await loadListedDrugs({ db, run, catalog, candidates });
  const { changedDrugs, outcomes } = selectNewDrugs({ candidates, listedDrugs });
  return {
    changedDrugs,
    outcomes: [...labelOutcomes.filter(({ skipReason }) => skipReason), ...outcomes],
  };
}

function addOutcomes(discovery, outcomes) {
  const skipCounts = { ...discovery.skipCounts };
  let { addedDrugCount } = discovery;
  for (const { addedCount, skipReason } of outcomes) {
    addedDrugCount += addedCount;
    if (skipReason) skipCounts[skipReason] = (skipCounts[skipReason] ?? 0) + 1;
  }
  return { readCount: discovery.readCount + outcomes.length, addedDrugCount, skipCounts };
}

/** An invalid record has no usable set id, so it is only counted. */
function listWrites({ db, run, changedDrugs, outcomes }) {
  const staging = getStaging(db, run);
  const labelWrites = outcomes
    .filter(({ label }) => label)
    .map(({ label, skipReason }) => {
      const source = createSource(label);
      return skipReason
        ? createSkipWrite({ db, run, source, skipReason })
        : [staging.sources.doc(source.id), source];
    });
  return [...labelWrites, ...changedDrugs.map((drug) => [staging.drugs.doc(drug.id), drug])];
}

/** Reads one page of the labels in the run's date range, and stages their new products. */
export async function discoverProducts(context, run) {
  const page = await context.labelSource.listLabels(run);
  const { changedDrugs, outcomes } = await processLabels(context, run, page.records);

  // The link of a full last page leads to a 404, which has no total.
  const totalCount = page.totalCount || run.discovery.totalCount;
  const discovery = { totalCount, ...addOutcomes(run.discovery, outcomes) };
  if (!page.nextCursor && discovery.readCount < totalCount) {
    throw new ImportError('incompleteList', { needsRestart: true });
  }

  const phase = page.nextCursor ? 'discovery' : 'validation';
  return {
    changes: { discovery, phase, cursor: page.nextCursor },
    writes: listWrites({ db: context.db, run, changedDrugs, outcomes }),
  };
}
