import { selectTaxTable } from '@/domain/tax/taxTables';
import { calculateOneTimeWageTax, calculateWageTax, PERIODS_PER_YEAR } from '@/domain/tax/wageTax';

import { listFixtures, readCsvFixture } from './fixtureFiles';

function calculateOutputs(row) {
  const table = selectTaxTable(`${row.year}-12`);
  const taxpayer = { ...row, state: row.isSaxony ? 'SN' : 'NW' };
  const { wageTaxCents, solidarityCents, churchTaxBaseCents } = calculateWageTax(
    table,
    taxpayer,
    row,
  );
  const oneTime = calculateOneTimeWageTax(table, taxpayer, {
    paymentCents: row.oneTimePayCents,
    expectedAnnualPayCents: row.expectedAnnualPayCents,
    annualTaxAllowanceCents: row.taxAllowanceCents * PERIODS_PER_YEAR[row.period],
  });
  return {
    wageTaxCents,
    solidarityCents,
    churchTaxBaseCents,
    oneTimeWageTaxCents: oneTime.wageTaxCents,
    oneTimeSolidarityCents: oneTime.solidarityCents,
  };
}

/** An empty cell is not asserted. */
function listMismatches(row, index) {
  return Object.entries(calculateOutputs(row))
    .filter(([column, actual]) => row[column] !== null && row[column] !== actual)
    .map(([column, actual]) => ({ lineNumber: index + 2, column, expected: row[column], actual }));
}

test.each(listFixtures('wage-tax', '.csv'))('every row of %s matches to the cent', (path) => {
  const rows = readCsvFixture(path);

  expect(rows).not.toHaveLength(0);
  expect(rows.flatMap(listMismatches)).toEqual([]);
});
