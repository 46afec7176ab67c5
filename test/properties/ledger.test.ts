import { listWeekBreakdowns, sumTotals } from '@/domain/accounts/monthBreakdown';
import { changeContractTerms } from '@/domain/edits/termEdits';
import { getFirstDate, getLastDate, getMonth } from '@/domain/model/dates';
import { isRostered } from '@/domain/model/day';
import { createPayroll } from '@/domain/statement/payroll';
import { buildPayroll, buildProfile } from '@/test/buildProfile';

import {
  checkProperty,
  dateArbitrary,
  dayArbitrary,
  MONTHS,
  scenarioArbitrary,
} from './arbitraries';

test("each month's closing balance is its opening balance plus its movements", () => {
  checkProperty([scenarioArbitrary], (scenario) => {
    let balanceMinutes = 0;
    for (const row of MONTHS.map(buildPayroll(scenario).getLedgerMonth)) {
      const { workedMinutes, creditedMinutes, targetMinutes } = row.totals;
      expect(row.openingMinutes).toBe(balanceMinutes);
      balanceMinutes +=
        workedMinutes +
        creditedMinutes -
        targetMinutes +
        row.correctionMinutes -
        row.paidOutMinutes;
      expect(row.closingMinutes).toBe(balanceMinutes);
    }
  });
});

test("a month's days add up to the month", () => {
  checkProperty([scenarioArbitrary], (scenario) => {
    const payroll = buildPayroll(scenario);
    for (const month of MONTHS) {
      const dayTotals = listWeekBreakdowns(payroll, month).flatMap(({ days }) =>
        days.map(({ totals }) => totals),
      );
      expect(sumTotals(dayTotals)).toEqual(payroll.getMonthTime(month).totals);
    }
  });
});

test('an edit changes no earlier month whose first and last days are rostered', () => {
  checkProperty([scenarioArbitrary, dateArbitrary, dayArbitrary], (scenario, date, day) => {
    const before = buildPayroll(scenario);
    const editedProfile = buildProfile({
      ...scenario,
      days: { ...scenario.days, [date]: day },
      timeCorrections: [...scenario.timeCorrections, { date, minutes: 90 }],
    });
    const after = createPayroll(
      changeContractTerms(editedProfile, date, { weeklyTargetHours: 30 }),
    );
    const isBounded = (month) =>
      [getFirstDate(month), getLastDate(month)].every((edgeDate) =>
        isRostered(before.profile.days[edgeDate]),
      );

    const earlierMonths = MONTHS.filter((month) => month < getMonth(date) && isBounded(month));

    expect(earlierMonths.map(after.getLedgerMonth)).toEqual(
      earlierMonths.map(before.getLedgerMonth),
    );
    expect(earlierMonths.map(after.getStatement)).toEqual(earlierMonths.map(before.getStatement));
  });
});
