/** The annual tariff (EStG § 32a) and its use in each tax class (§ 39b(2)). Amounts are whole euros. */
import { toHundredths } from '../model/arithmetic';
import type { TaxClass } from '../model/terms';
import type { TaxTable } from './taxTables';

type Tariff = TaxTable['wageTax'];

/** The tariff's variable is ten-thousands of euros; it is held in quarter euros to stay an integer. */
const QUARTERS_PER_TARIFF_UNIT = 40_000;

function floorPercentEuros(euros: number, percent: number): number {
  return Math.floor((euros * percent) / 100);
}

/** Evaluates floor((quadratic × y + linear) × y + constant) on integers below 2^53. */
function evaluateZoneEuros(
  excessEuros: number,
  quadratic: number,
  linear: number,
  constant: number,
): number {
  const quarters = excessEuros * 4;
  const scale = QUARTERS_PER_TARIFF_UNIT;
  const scaledCents =
    (toHundredths(quadratic) * quarters + toHundredths(linear) * scale) * quarters +
    toHundredths(constant) * scale * scale;
  return Math.floor(scaledCents / (100 * scale * scale));
}

/** `incomeEuros` is a multiple of 0.25. */
function calculateIncomeTax(tariff: Tariff, incomeEuros: number): number {
  if (incomeEuros < tariff.basicAllowance + 1) return 0;
  if (incomeEuros < tariff.zone2UpperBound + 1) {
    return evaluateZoneEuros(
      incomeEuros - tariff.basicAllowance,
      tariff.zone2Quadratic,
      tariff.zone2Linear,
      0,
    );
  }
  if (incomeEuros < tariff.zone3UpperBound + 1) {
    const excessEuros = incomeEuros - tariff.zone2UpperBound;
    return evaluateZoneEuros(
      excessEuros,
      tariff.zone3Quadratic,
      tariff.zone3Linear,
      tariff.zone3Constant,
    );
  }
  if (incomeEuros < tariff.zone4UpperBound + 1) {
    return Math.floor((incomeEuros * tariff.zone4Percent - toHundredths(tariff.zone4Offset)) / 100);
  }
  return Math.floor((incomeEuros * tariff.zone5Percent - toHundredths(tariff.zone5Offset)) / 100);
}

function calculateClass5FormulaTax(tariff: Tariff, incomeEuros: number): number {
  const calculateTaxOnShare = (share: number) => {
    const shareEuros = incomeEuros * share;
    return calculateIncomeTax(
      tariff,
      tariff.flowChartYear >= 2026 ? Math.floor(shareEuros) : shareEuros,
    );
  };
  return Math.max(
    2 * (calculateTaxOnShare(1.25) - calculateTaxOnShare(0.75)),
    floorPercentEuros(incomeEuros, tariff.class5MinimumPercent),
  );
}

/** Classes 5 and 6 (EStG § 39b(2) sentence 7). */
function calculateClass5Tax(tariff: Tariff, incomeEuros: number): number {
  const { class5Threshold1, class5Threshold2, class5Threshold3, zone4Percent, zone5Percent } =
    tariff;
  if (incomeEuros <= class5Threshold1) return calculateClass5FormulaTax(tariff, incomeEuros);
  if (incomeEuros <= class5Threshold2) {
    return Math.min(
      calculateClass5FormulaTax(tariff, incomeEuros),
      calculateClass5FormulaTax(tariff, class5Threshold1) +
        floorPercentEuros(incomeEuros - class5Threshold1, zone4Percent),
    );
  }
  return (
    calculateClass5FormulaTax(tariff, class5Threshold2) +
    floorPercentEuros(Math.min(incomeEuros, class5Threshold3) - class5Threshold2, zone4Percent) +
    floorPercentEuros(Math.max(incomeEuros - class5Threshold3, 0), zone5Percent)
  );
}

export function calculateAnnualTaxEuros(
  tariff: Tariff,
  taxClass: TaxClass,
  incomeEuros: number,
): number {
  if (taxClass >= 5) return calculateClass5Tax(tariff, incomeEuros);
  if (taxClass === 3) return 2 * calculateIncomeTax(tariff, Math.floor(incomeEuros / 2));
  return calculateIncomeTax(tariff, incomeEuros);
}
