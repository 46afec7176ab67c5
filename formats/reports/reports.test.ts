import { createLocale } from '@/locales/locale';
import { buildPayroll, FEBRUARY, SALARY } from '@/test/buildProfile';

import { buildDaysExport, buildReport } from './buildReport';
import { serializeCsv } from './csv';
import { formatReport, renderReportPage } from './report';

const german = createLocale('de');

function buildExpenseReport(category) {
  const payroll = buildPayroll({
    expenses: [{ date: '2027-02-03', category, amountCents: 2350, taxable: false }],
  });
  return buildReport(german, payroll, 'expenses', FEBRUARY);
}

test('the German CSV has a byte order mark, semicolons and decimal commas', () => {
  const payroll = buildPayroll({
    shiftTypes: { F: { name: 'Frühschicht', start: '06:00', end: '13:30' } },
    days: { '2027-02-02': { shifts: ['F'] } },
  });

  expect(serializeCsv(german, buildDaysExport(german, payroll))).toBe(
    '\ufeffDatum;Art;Schicht;Beginn;Ende;Pausen;Gearbeitet;Feiertag;Termin;Spesen\r\n02.02.2027;Arbeit;Frühschicht;06:00;13:30;;7,5;;;0,00',
  );
});

test.each(['=1+1', '+49 30', '-1+1', '@SUM(A1)'])(
  'the text "%s" is no formula in CSV',
  (category) => {
    expect(serializeCsv(german, buildExpenseReport(category))).toContain(`;"'${category}";`);
  },
);

test('negative hours stay a number in CSV', () => {
  const report = buildReport(
    german,
    buildPayroll({ days: { '2027-02-02': { shifts: ['F'] } } }),
    'hours',
    FEBRUARY,
  );

  expect(serializeCsv(german, report)).toMatch(/;7,5;0;8;-0,5$/);
});

test("a user's text is escaped in the PDF's HTML", () => {
  expect(renderReportPage(german, buildExpenseReport('<img src="x">')).html).toContain(
    '&lt;img src=&quot;x&quot;&gt;',
  );
});

test("the hours report's totals equal the month's", () => {
  const report = buildReport(
    german,
    buildPayroll({ rotation: { pattern: 'FFSSNN--', ...FEBRUARY } }),
    'hours',
    FEBRUARY,
  );

  expect(formatReport(german, report).totals).toEqual([
    'Summe',
    '',
    '165:00',
    '0:00',
    '160:00',
    '5:00',
  ]);
});

test('the pay report has one whole month for each month that the range touches', () => {
  const report = buildReport(german, buildPayroll({ payRates: [SALARY] }), 'pay', {
    startDate: '2027-01-31',
    endDate: '2027-02-01',
  });

  expect(report.rows.map((row) => row.slice(0, 3))).toEqual([
    ['Januar 2027', 348000, 231483],
    ['Februar 2027', 348000, 231483],
  ]);
});
