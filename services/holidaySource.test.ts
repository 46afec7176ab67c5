import { createServer } from 'node:http';

import { createHttpHolidaySource } from './holidaySource';

const EPIPHANY = { date: '2025-01-06', name: 'Heilige Drei Könige' };
let server;

async function startServer(handleRequest) {
  server = createServer(handleRequest);
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return `http://127.0.0.1:${server.address().port}`;
}

function stopServer() {
  server?.closeAllConnections();
  server?.close();
}

function fetchHolidays(options) {
  return createHttpHolidaySource({ isOffline: async () => false, ...options }).fetch('BY', 2025);
}

afterEach(stopServer);

test('the holidays of a state and a year are fetched', async () => {
  const baseUrl = await startServer((request, response) =>
    response.end(JSON.stringify(request.url === '/holidays?state=BY&year=2025' ? [EPIPHANY] : [])),
  );

  await expect(fetchHolidays({ baseUrl })).resolves.toEqual([EPIPHANY]);
});

test('a server that does not answer times out', async () => {
  const baseUrl = await startServer(() => undefined);

  await expect(fetchHolidays({ baseUrl, timeoutMilliseconds: 50 })).rejects.toMatchObject({
    reason: 'timeout',
  });
});

test('an error status is a refusal', async () => {
  const baseUrl = await startServer((_request, response) => response.writeHead(503).end());

  await expect(fetchHolidays({ baseUrl })).rejects.toMatchObject({ reason: 'refused' });
});

test('a dropped connection is a refusal', async () => {
  const baseUrl = await startServer((request) => request.socket.destroy());

  await expect(fetchHolidays({ baseUrl })).rejects.toMatchObject({ reason: 'refused' });
});

test.each([
  '',
  '[]',
  '<html>',
  '[{"date":"2025-01-06"}]',
  '[{"date":"2024-01-06","name":"Other year"}]',
])('the reply %j is malformed', async (body) => {
  const baseUrl = await startServer((_request, response) => response.end(body));

  await expect(fetchHolidays({ baseUrl })).rejects.toMatchObject({ reason: 'malformed' });
});

test('an offline device fails without waiting for the server', async () => {
  const baseUrl = await startServer(() => undefined);

  await expect(fetchHolidays({ baseUrl, isOffline: async () => true })).rejects.toMatchObject({
    reason: 'offline',
  });
});

test('without a base URL the source is unavailable', async () => {
  await expect(fetchHolidays({ baseUrl: undefined })).rejects.toMatchObject({
    reason: 'unavailable',
  });
});
