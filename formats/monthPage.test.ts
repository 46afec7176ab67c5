import { createLocale } from '@/locales/locale';
import { buildPayroll } from '@/test/buildProfile';

import { renderMonthPage } from './monthPage';

function renderAppointment(fields) {
  const appointment = {
    title: 'Arzt',
    highlight: 'none',
    textColor: '#111111',
    backgroundColor: '#eeeeee',
    ...fields,
  };
  return renderMonthPage(
    createLocale('de'),
    buildPayroll({ days: { '2027-02-02': { appointments: [appointment] } } }),
    '2027-02',
  ).html;
}

test.each(['hatch', 'blink'])(
  'an appointment is printed with its colors and its highlight %s',
  (highlight) => {
    expect(renderAppointment({ highlight })).toContain(
      `class="chip ${highlight}" style="color: #111111; background-color: #eeeeee"`,
    );
  },
);

test("an appointment's title stays text", () => {
  expect(renderAppointment({ title: '<b>&' })).toContain('&lt;b&gt;&amp;');
});
