/** The bundled year values, in euros and percent. `docs/tax-years.md` says how to add a table. */
import table2025 from '@/assets/taxTables/2025.json';
import table2026 from '@/assets/taxTables/2026.json';
import table2027 from '@/assets/taxTables/2027.json';

import { createMonth, getMonthNumber, getYear, type IsoMonth } from '../model/dates';

export type TaxTable = typeof table2025;

const NEWEST_TABLE: TaxTable = table2027;
/** Newest first. */
const TAX_TABLES: TaxTable[] = [NEWEST_TABLE, table2026, table2025];

export function findTaxTable(month: IsoMonth): TaxTable | undefined {
  const year = getYear(month);
  return TAX_TABLES.find(({ validFrom }) => validFrom <= month && getYear(validFrom) === year);
}

/** Returns the table for `month`, or for that month of `taxYear`. A year without one gets the newest. */
export function selectTaxTable(month: IsoMonth, taxYear = getYear(month)): TaxTable {
  return findTaxTable(createMonth(taxYear, getMonthNumber(month))) ?? NEWEST_TABLE;
}
