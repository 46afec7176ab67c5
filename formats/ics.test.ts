import { buildProfile } from '@/test/buildProfile';

import { serializeIcs } from './ics';

function listLines(scenario, prefix) {
  return serializeIcs(buildProfile(scenario), '2027-02-10')
    .split('\r\n')
    .filter((line) => line.startsWith(prefix));
}

test('06:00 is 05:00 UTC in winter and 04:00 UTC in summer', () => {
  const days = { '2027-02-02': { shifts: ['F'] }, '2027-06-30': { shifts: ['F'] } };

  expect(listLines({ days }, 'DTSTART')).toEqual([
    'DTSTART:20270202T050000Z',
    'DTSTART:20270630T040000Z',
  ]);
});

test('a night shift ends on the next day, also across a clock change', () => {
  const days = { '2027-02-02': { shifts: ['N'] }, '2027-03-27': { shifts: ['N'] } };

  expect(listLines({ days }, 'DTEND')).toEqual([
    'DTEND:20270203T050000Z',
    'DTEND:20270328T040000Z',
  ]);
});

test('the planned shift of a vacation day is no event', () => {
  expect(
    listLines({ days: { '2027-02-02': { status: 'vacation', shifts: ['F'] } } }, 'BEGIN'),
  ).toEqual(['BEGIN:VCALENDAR']);
});

test("a shift's name stays text", () => {
  const shiftTypes = { X: { name: 'A;B,C\\\nEND:VEVENT', start: '06:00', end: '14:00' } };

  expect(listLines({ shiftTypes, days: { '2027-02-02': { shifts: ['X'] } } }, 'SUMMARY')).toEqual([
    'SUMMARY:A\\;B\\,C\\\\\\nEND:VEVENT',
  ]);
});
