import { getCurrentPlans, groupDrugs, searchDrugs } from '@dosewave/domain';
import { useMemo } from 'react';
import { useServices } from '../../contexts/ClientContext.js';
import { useCatalog } from '../../hooks/useCatalog.js';
import { usePatient } from '../../hooks/usePatient.js';
import { usePreferences } from '../../hooks/usePreferences.js';

/** Returns one single-drug entry for each id, so that a press opens that exact strength. */
function createEntries(catalog, drugIds) {
  return [...new Set(drugIds)]
    .map(catalog.getDrug)
    .filter(Boolean)
    .map((drug) => [drug]);
}

function getReviewedGroups(catalog) {
  const groupIds = catalog.drugs.filter((drug) => drug.isReviewed).map((drug) => drug.groupId);
  return [...new Set(groupIds)].sort().map((groupId) =>
    // An imported strength must not become the drug that a group's row shows and opens.
    catalog.getGroupDrugs(groupId).sort((first, second) => second.isReviewed - first.isReviewed),
  );
}

/** Returns the list's sections for `query`. Each entry is an array of drugs, the best match first. */
export function useDrugSections(query) {
  const { clock } = useServices();
  const catalog = useCatalog();
  const plans = usePatient((patient) => patient.plans);
  const customDrugs = usePatient((patient) => patient.customDrugs);
  const recentDrugIds = usePreferences((preferences) => preferences.recentDrugIds);
  const allGroups = useMemo(() => getReviewedGroups(catalog), [catalog]);

  return useMemo(() => {
    if (query.trim() !== '') {
      const drugs = searchDrugs({ catalog, query, includesCategories: true });
      const data = groupDrugs(drugs).map((group) => group.drugs);
      return data.length > 0 ? [{ key: 'results', data }] : [];
    }
    const ownDrugIds = [
      ...getCurrentPlans({ plans, now: clock.getNow() }).map((plan) => plan.drugId),
      ...customDrugs.map((drug) => drug.id),
    ];
    return [
      { key: 'recent', title: 'Recently viewed', data: createEntries(catalog, recentDrugIds) },
      { key: 'own', title: 'Current medicines', data: createEntries(catalog, ownDrugIds) },
      { key: 'all', title: 'All medicines', data: allGroups },
    ].filter((section) => section.data.length > 0);
  }, [query, catalog, plans, customDrugs, recentDrugIds, allGroups, clock]);
}
