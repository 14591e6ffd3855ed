import {
  buildFigure,
  buildIngredientFile,
  buildModelEntry,
  buildRegimen,
} from '../../test/factories/catalogFiles.js';
import { buildModels } from '../build/buildModels.js';

const deriveModel = (fields) => buildModels(buildIngredientFile(fields))[0];
const WITHOUT_STUDIES = {
  models: [buildModelEntry({ studies: [] })],
  volume: buildFigure(70, 'L'),
};

describe('rate constants', () => {
  it('derives ke from the half-life', () => {
    expect(deriveModel().ke).toBe(0.2);
  });

  it('uses the geometric mean of a range', () => {
    expect(deriveModel({ halfLife: buildFigure([2, 8], 'h') }).ke).toBeCloseTo(Math.LN2 / 4, 4);
  });

  it('solves ka from the time to peak', () => {
    expect(deriveModel().ka).toBeCloseTo(1.5, 2);
  });

  it.each([
    ['immediate', false],
    ['extended', true],
  ])('with a late peak and %s release, ka < ke is %s', (release, isSlower) => {
    const models = [buildModelEntry({ release, timeToPeak: buildFigure(8, 'h') })];

    const { ka, ke } = deriveModel({ kinetics: { models }, regimens: [buildRegimen({ release })] });

    expect(ka < ke).toBe(isSlower);
  });

  it.each([
    ['immediate', false],
    ['cumulative', true],
  ])(
    'with an extended release’s own half-life and %s effect, ka < ke is %s',
    (effectType, isSlower) => {
      const release = 'extended';
      const models = [
        buildModelEntry({
          release,
          halfLife: buildFigure(4, 'h'),
          timeToPeak: buildFigure(8, 'h'),
        }),
      ];

      const { ka, ke } = deriveModel({
        effectType,
        kinetics: { models },
        regimens: [buildRegimen({ release })],
      });

      expect(ka < ke).toBe(isSlower);
    },
  );
});

describe('volume', () => {
  it('prefers the peak of a study to the stated volume', () => {
    const { vdLPerKg } = deriveModel({ kinetics: { volume: buildFigure(5, 'L/kg') } });

    expect(vdLPerKg).toBeCloseTo(0.7, 2);
  });

  it('gives East Asian subjects of unknown weight 93% of the volume', () => {
    const studies = [{ doseMg: 400, isEastAsian: true, peak: buildFigure(5.99, 'mg/L') }];

    const { vdLPerKg } = deriveModel({ kinetics: { models: [buildModelEntry({ studies })] } });

    expect(vdLPerKg).toBeCloseTo(0.7 / 0.93, 2);
  });

  describe('with peaks that imply 0.7 L/kg after one dose and 2.8 L/kg at steady state', () => {
    // Nothing accumulates over 100 h, so a quarter of the peak implies four times the volume.
    const singleDoseStudy = { doseMg: 400, peak: buildFigure(5.99, 'mg/L') };
    const steadyStateStudy = { doseMg: 400, intervalH: 100, peak: buildFigure(5.99 / 4, 'mg/L') };
    const models = [
      buildModelEntry({ studies: [singleDoseStudy, singleDoseStudy, steadyStateStudy] }),
    ];

    it('weights the two equally, whatever their study counts', () => {
      expect(deriveModel({ kinetics: { models } }).vdLPerKg).toBeCloseTo(1.4, 2);
    });

    it('uses the steady state near a toxic level', () => {
      const kinetics = { models, toxicLevel: buildFigure(8, 'mg/L') };

      expect(deriveModel({ kinetics }).vdLPerKg).toBeCloseTo(2.8, 2);
    });
  });

  it('takes the stated volume as the steady state of an accumulating drug with no such study', () => {
    const halfLife = buildFigure(30, 'h');
    const singleDoseVolume = deriveModel({ halfLife }).vdLPerKg;
    const kinetics = { volume: buildFigure(4 * singleDoseVolume, 'L/kg') };

    expect(deriveModel({ halfLife, kinetics }).vdLPerKg).toBeCloseTo(2 * singleDoseVolume, 2);
  });

  it('keeps V/F unchanged when the bioavailability is known', () => {
    const { vdLPerKg } = deriveModel({ kinetics: { bioavailability: buildFigure(50, '%') } });

    expect(vdLPerKg).toBeCloseTo(0.35, 2);
  });

  it('converts a molar peak with the molecular weight', () => {
    const models = [
      buildModelEntry({ studies: [{ doseMg: 400, peak: buildFigure(59.9, 'umol/L') }] }),
    ];
    const kinetics = { models, molecularWeight: buildFigure(100, 'g/mol') };

    expect(deriveModel({ kinetics }).vdLPerKg).toBeCloseTo(0.7, 2);
  });

  it('uses 79% of the stated volume without a study', () => {
    expect(deriveModel({ kinetics: WITHOUT_STUDIES }).vdLPerKg).toBe(0.79);
  });

  it('divides the stated volume by the mass fraction of the analyte in its salt', () => {
    const kinetics = {
      ...WITHOUT_STUDIES,
      molecularWeight: buildFigure(100, 'g/mol'),
      dosedCompound: { molecularWeight: buildFigure(400, 'g/mol'), analyteCount: 2 },
    };

    expect(deriveModel({ kinetics }).vdLPerKg).toBe(1.58);
  });

  it('uses 69% of the volume from an exposure without a peak', () => {
    const studies = [{ doseMg: 140, exposure: buildFigure(10, 'h*mg/L') }];
    const kinetics = { ...WITHOUT_STUDIES, models: [buildModelEntry({ studies })] };

    expect(deriveModel({ kinetics }).vdLPerKg).toBeCloseTo(0.69, 3);
  });

  it('uses the whole stated volume near a toxic level', () => {
    const kinetics = { ...WITHOUT_STUDIES, toxicLevel: buildFigure(8, 'mg/L') };

    expect(deriveModel({ kinetics }).vdLPerKg).toBe(1);
  });

  it('does not take the volume of an extended release', () => {
    const models = [...WITHOUT_STUDIES.models, buildModelEntry({ release: 'extended' })];

    expect(deriveModel({ kinetics: { ...WITHOUT_STUDIES, models } }).vdLPerKg).toBe(0.79);
  });
});

// Expected levels follow from C(t) = 9.42 · (e^(-0.2t) - e^(-1.5t)) mg/L for 400 mg at 70 kg.
describe('mec', () => {
  it('is the level at the end of the labelled duration for an immediate effect', () => {
    expect(deriveModel().mecMgL).toBeCloseTo(2.84, 2);
  });

  it('lets the lowest dose work at 100 kg', () => {
    const models = [buildModelEntry({ effectDuration: buildFigure(3, 'h') })];

    expect(deriveModel({ kinetics: { models } }).mecMgL).toBeCloseTo(5.99 * 0.7, 2);
  });

  it('lets the lowest dose work even if the usual dose then exceeds twice its duration', () => {
    const { mecMgL } = deriveModel({
      kinetics: { models: [buildModelEntry({ effectDuration: buildFigure(3, 'h') })] },
      regimens: [
        buildRegimen({ kinds: ['lowest'], doseMg: 100 }),
        buildRegimen({ kinds: ['usual'] }),
      ],
    });

    // 100 mg is above 1.36 mg/L from 0.90 to 2.57 h: half of its duration, plus one sample.
    expect(mecMgL).toBeCloseTo(1.36, 2);
  });

  it('ends the usual dose within twice its duration, even if the lowest then fails at 100 kg', () => {
    const { mecMgL } = deriveModel({
      kinetics: { models: [buildModelEntry({ effectDuration: buildFigure(4, 'h') })] },
      regimens: [
        buildRegimen({ kinds: ['lowest'], doseMg: 160 }),
        buildRegimen({ kinds: ['usual'] }),
      ],
    });

    // 400 mg is above 1.9 mg/L from 0.18 to 8.01 h; 160 mg peaks at 1.68 mg/L at 100 kg.
    expect(mecMgL).toBeCloseTo(1.9, 2);
  });

  it('uses the effectDuration of a regimen instead of that of its model', () => {
    const regimens = [buildRegimen({ effectDuration: buildFigure(10, 'h') })];

    expect(deriveModel({ regimens }).mecMgL).toBeCloseTo(1.27, 1);
  });

  it('is the published level for a cumulative effect', () => {
    const kinetics = { therapeuticLevel: buildFigure([1, 9], 'mg/L') };

    expect(deriveModel({ effectType: 'cumulative', kinetics })).toMatchObject({
      mecMgL: 1,
      isMecDerived: false,
    });
  });

  it('is the trough of the lowest regimen if that is below the published level', () => {
    const kinetics = { therapeuticLevel: buildFigure([5, 9], 'mg/L') };

    expect(deriveModel({ effectType: 'cumulative', kinetics }).mecMgL).toBeCloseTo(2.38, 2);
  });
});

describe('mtc', () => {
  it.each([
    [30, 30],
    [10, null],
  ])(
    'for a toxic level of %d mg/L and a labelled peak of 12 mg/L at 45 kg is %s',
    (level, mtcMgL) => {
      expect(deriveModel({ kinetics: { toxicLevel: buildFigure(level, 'mg/L') } }).mtcMgL).toBe(
        mtcMgL,
      );
    },
  );
});

describe('renal scaling', () => {
  it.each([
    [49, false],
    [50, true],
  ])('with %d%% excreted by the kidneys, renalAdjust is %s', (percent, renalAdjust) => {
    const kinetics = { renalExcretion: buildFigure(percent, '%') };

    expect(deriveModel({ kinetics }).renalAdjust).toBe(renalAdjust);
  });

  it('sets renalFraction when a labelled renal dose would otherwise be toxic', () => {
    const model = deriveModel({
      kinetics: { renalExcretion: buildFigure(60, '%'), toxicLevel: buildFigure(15, 'mg/L') },
      regimens: [buildRegimen(), buildRegimen({ kinds: ['renal'], crClMlMin: 20 })],
    });

    expect(model).toMatchObject({ mtcMgL: 15, renalFraction: 0.6 });
  });
});
