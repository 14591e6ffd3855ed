import {
  createCatalog,
  evaluateDose,
  findInteraction,
  findInteractions,
  HOUR_MS,
  simulatePlan,
} from '@dosewave/domain';
import { getRealSnapshot } from '../../test/factories/realCatalog.js';
import { buildIntake, buildPlan, buildProfile } from '../../test/factories/records.js';
import { readCatalogFiles } from '../build/readCatalogFiles.js';

const NOW = Date.parse('2027-02-01T06:00:00Z');
const TIMES_OF_DAY = ['08:00', '20:00', '14:00'];

const catalog = createCatalog(getRealSnapshot());
const patient = { catalog, profile: buildProfile(), intakes: [], plans: [], now: NOW };

function buildUnitDose(drugId) {
  const { strengthMg } = catalog.getDrug(drugId);
  return { drugId, doseMg: strengthMg, unitCount: strengthMg === null ? 1 : null };
}

describe('label contraindications', () => {
  it('are all major at any dose', () => {
    const pairs = readCatalogFiles().ingredientFiles.flatMap(({ id, contraindicatedWith }) =>
      (contraindicatedWith?.ingredientIds ?? []).map((otherId) => [id, otherId]),
    );
    const isMajor = (ingredientIds) =>
      findInteractions({ catalog, ingredientIds }).some(
        ({ severity, aboveDailyMg }) => severity === 'major' && !aboveDailyMg,
      );

    expect(pairs.filter((pair) => !isMajor(pair))).toEqual([]);
  });

  it.each([
    ['aliskiren', 'losartan'],
    ['atazanavir', 'amiodarone'],
    ['atazanavir', 'st-johns-wort'],
    ['clarithromycin', 'colchicine'],
    ['eplerenone', 'potassium-chloride'],
    ['isocarboxazid', 'alcohol'],
    ['lurasidone', 'st-johns-wort'],
    ['metronidazole', 'alcohol'],
    ['rasagiline', 'st-johns-wort'],
    ['ritonavir', 'sildenafil'],
    ['selegiline', 'oxcarbazepine'],
  ])('that are conditional or name a non-medicine are major: %s with %s', (...ingredientIds) => {
    expect(findInteraction({ catalog, ingredientIds }).severity).toBe('major');
  });
});

describe('a dose after another drug', () => {
  it.each([
    ['sertraline-50mg-tablet', 96, 'phenelzine-15mg-tablet', 'danger'],
    ['phenelzine-15mg-tablet', 30 * 24, 'fluoxetine-20mg-capsule', 'danger'],
    ['isosorbide-dinitrate-10mg-tablet', 40, 'tadalafil-10mg-tablet', 'danger'],
    ['isosorbide-dinitrate-10mg-tablet', 20, 'sildenafil-50mg-tablet', 'danger'],
    ['alcohol-drink', 60, 'metronidazole-500mg-tablet', 'danger'],
    ['zolpidem-10mg-tablet', 2, 'alcohol-drink', 'danger'],
    ['zolpidem-10mg-tablet', 48, 'alcohol-drink', 'no finding'],
    ['levothyroxine-50mcg-tablet', 3, 'calcium-carbonate-500mg-chewable-tablet', 'caution'],
    ['levothyroxine-50mcg-tablet', 4, 'calcium-carbonate-500mg-chewable-tablet', 'no finding'],
    ['ciprofloxacin-500mg-tablet', 3, 'calcium-carbonate-500mg-chewable-tablet', 'caution'],
    ['calcium-carbonate-500mg-chewable-tablet', 3, 'ciprofloxacin-500mg-tablet', 'no finding'],
    ['simvastatin-20mg-tablet', 1, 'amlodipine-5mg-tablet', 'info'],
    ['simvastatin-40mg-tablet', 1, 'amlodipine-5mg-tablet', 'danger'],
    ['meloxicam-rizatriptan-20-10mg-tablet', 4, 'propranolol-40mg-tablet', 'danger'],
    ['propranolol-40mg-tablet', 4, 'meloxicam-rizatriptan-20-10mg-tablet', 'danger'],
    ['meloxicam-15mg-tablet', 4, 'propranolol-40mg-tablet', 'caution'],
    ['rizatriptan-5mg-tablet', 4, 'propranolol-40mg-tablet', 'caution'],
    ['simvastatin-20mg-tablet', 1, 'ketoconazole-2-cream', 'no finding'],
  ])('%s %d h after %s gives %s', (drugId, gapH, earlierDrugId, expectedSeverity) => {
    const intakes = [buildIntake({ ...buildUnitDose(earlierDrugId), at: NOW - gapH * HOUR_MS })];

    const { findings } = evaluateDose({
      ...patient,
      intakes,
      dose: { ...buildUnitDose(drugId), at: NOW },
    });

    const interaction = findings.find(({ kind }) => kind === 'interaction');
    expect(interaction?.severity ?? 'no finding').toBe(expectedSeverity);
  });
});

describe('allergies', () => {
  it.each([
    ['amoxicillin', 'cefuroxime-250mg-tablet'],
    ['aspirin', 'ibuprofen-200mg-tablet'],
    ['sulfonamide', 'sulfamethoxazole-trimethoprim-800-160mg-tablet'],
  ])('an allergy to %s makes %s danger', (allergyId, drugId) => {
    const profile = buildProfile({ allergyIds: [allergyId] });
    const dose = { ...buildUnitDose(drugId), at: NOW };

    expect(evaluateDose({ ...patient, profile, dose }).verdict).toBe('danger');
  });
});

describe('an ordinary regimen', () => {
  /** Each entry is a drug id, then "*2" or "*3" if one unit is taken more than once a day. */
  const REGIMENS = {
    hypertension: 'lisinopril-20mg-tablet hydrochlorothiazide-25mg-tablet amlodipine-5mg-tablet',
    'resistant hypertension':
      'losartan-100mg-tablet chlorthalidone-25mg-tablet spironolactone-25mg-tablet',
    'hypertension with high cholesterol':
      'amlodipine-10mg-tablet simvastatin-20mg-tablet valsartan-160mg-tablet',
    'type 2 diabetes':
      'metformin-1000mg-tablet*2 glipizide-5mg-tablet*2 atorvastatin-40mg-tablet lisinopril-10mg-tablet',
    'diabetes with insulin':
      'insulin-glargine-100units-ml-injection metformin-500mg-tablet*2 empagliflozin-10mg-tablet sitagliptin-100mg-tablet',
    'a coronary stent':
      'aspirin-81mg-delayed-tablet clopidogrel-75mg-tablet atorvastatin-80mg-tablet metoprolol-25mg-tablet*2 pantoprazole-40mg-delayed-tablet',
    'a heart attack':
      'aspirin-81mg-chewable-tablet ticagrelor-90mg-tablet*2 rosuvastatin-20mg-tablet ramipril-5mg-capsule',
    'heart failure':
      'sacubitril-valsartan-49-51mg-tablet*2 carvedilol-12.5mg-tablet*2 spironolactone-25mg-tablet dapagliflozin-10mg-tablet furosemide-40mg-tablet',
    'heart failure with digoxin':
      'digoxin-125mcg-tablet furosemide-40mg-tablet enalapril-10mg-tablet*2 bisoprolol-5mg-tablet',
    'atrial fibrillation':
      'apixaban-5mg-tablet*2 diltiazem-240mg-extended-capsule pravastatin-40mg-tablet',
    'atrial fibrillation on warfarin':
      'warfarin-5mg-tablet metoprolol-50mg-extended-tablet atorvastatin-20mg-tablet acetaminophen-500mg-tablet*2',
    angina:
      'isosorbide-dinitrate-20mg-tablet*2 atenolol-50mg-tablet aspirin-81mg-delayed-tablet ezetimibe-10mg-tablet',
    'depression with insomnia': 'sertraline-100mg-tablet trazodone-50mg-tablet',
    'resistant depression':
      'escitalopram-10mg-tablet bupropion-150mg-extended-tablet aripiprazole-5mg-tablet',
    anxiety: 'escitalopram-20mg-tablet buspirone-10mg-tablet*2 hydroxyzine-25mg-tablet',
    'bipolar disorder':
      'lithium-300mg-capsule*3 lamotrigine-100mg-tablet*2 quetiapine-200mg-tablet',
    ADHD: 'methylphenidate-36mg-extended-tablet guanfacine-2mg-extended-tablet fluoxetine-20mg-capsule',
    epilepsy: 'levetiracetam-500mg-tablet*2 lamotrigine-150mg-tablet*2',
    dementia: 'donepezil-10mg-tablet memantine-10mg-tablet*2 sertraline-50mg-tablet',
    'Parkinson’s disease': 'carbidopa-levodopa-25-100mg-tablet*3 rasagiline-1mg-tablet',
    migraine: 'topiramate-50mg-tablet*2 sumatriptan-50mg-tablet naproxen-500mg-tablet',
    'nerve pain':
      'gabapentin-300mg-capsule*3 duloxetine-60mg-delayed-capsule acetaminophen-500mg-tablet*3',
    'dental surgery':
      'hydrocodone-acetaminophen-5-325mg-tablet*3 ibuprofen-600mg-tablet*3 amoxicillin-500mg-capsule*3',
    'back pain':
      'naproxen-500mg-tablet*2 cyclobenzaprine-5mg-tablet*3 omeprazole-20mg-delayed-capsule',
    lupus: 'hydroxychloroquine-200mg-tablet*2 prednisone-5mg-tablet azathioprine-50mg-tablet',
    gout: 'allopurinol-300mg-tablet colchicine-0.6mg-tablet losartan-50mg-tablet',
    asthma:
      'budesonide-formoterol-160-4.5mcg-per-puff-inhaler*2 albuterol-90mcg-per-puff-inhaler montelukast-10mg-tablet cetirizine-10mg-tablet',
    'H. pylori':
      'clarithromycin-500mg-tablet*2 amoxicillin-500mg-capsule*2 omeprazole-20mg-delayed-capsule*2',
    'an enlarged prostate': 'tamsulosin-0.4mg-capsule finasteride-5mg-tablet tadalafil-5mg-tablet',
    'hypothyroidism with contraception':
      'levothyroxine-100mcg-tablet norgestimate-ethinyl-estradiol-0.25-0.035mg-tablet loratadine-10mg-tablet',
  };

  function buildEntryPlan(entry) {
    const [drugId, dailyCount = 1] = entry.split('*');
    const timesOfDay = TIMES_OF_DAY.slice(0, Number(dailyCount)).sort();
    return buildPlan({ ...buildUnitDose(drugId), timesOfDay });
  }

  it.each(Object.entries(REGIMENS))('for %s gives no danger', (condition, entries) => {
    const plans = entries.split(' ').map(buildEntryPlan);

    const findings = plans.flatMap(
      (plan) =>
        simulatePlan({ ...patient, plans: plans.filter((other) => other !== plan), plan }).findings,
    );

    expect(findings.filter(({ severity }) => severity === 'danger')).toEqual([]);
  });
});
