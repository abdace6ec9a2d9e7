import { once } from 'node:events';
import { Agent, createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import axios from 'axios';

import providerResponse from './fixtures/providerResponse.json';
import { createHttpRatesSource } from './httpRatesSource';

const PROVIDER_BODY = JSON.stringify(providerResponse);

// Both axios and Node's global agent can read proxy environment variables.
axios.defaults.proxy = false;
axios.defaults.httpAgent = new Agent();

let server: Server;

async function fetchFromServer(handleRequest: RequestListener, timeoutMs?: number) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return createHttpRatesSource(`http://127.0.0.1:${port}/usd.json`, timeoutMs).fetchLatest();
}

function createEndlessHandler(chunk: string): RequestListener {
  return (_request, response) => {
    const timer = setInterval(() => response.write(chunk), 10);
    response.on('close', () => clearInterval(timer));
  };
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
  jest.restoreAllMocks();
});

it("reads the provider's format", async () => {
  const actual = await fetchFromServer((_request, response) => response.end(PROVIDER_BODY));

  expect(actual).toMatchObject({
    base: 'USD',
    capturedAt: '2026-09-29',
    rates: { EUR: 0.88022588, JPY: 157.47729333, USD: 1 },
  });
});

it('turns credentials off', async () => {
  const getSpy = jest.spyOn(axios, 'get');

  await fetchFromServer((_request, response) => response.end(PROVIDER_BODY));

  expect(getSpy).toHaveBeenCalledWith(
    expect.any(String),
    expect.objectContaining({ withCredentials: false }),
  );
});

it.each([404, 500])('rejects status %i', async (status) => {
  const request = fetchFromServer((_request, response) =>
    response.writeHead(status).end(PROVIDER_BODY),
  );

  await expect(request).rejects.toThrow(`status code ${status}`);
});

it.each([
  ['HTML', '<!doctype html><title>Sign in to Wi-Fi</title>', /Invalid JSON/],
  ['truncated JSON', PROVIDER_BODY.slice(0, 3000), /Invalid JSON/],
  ['JSON of another format', '{"error":"rate limit"}', /Invalid key/],
  ['valid JSON over the size limit', PROVIDER_BODY.padEnd(200_001), /at most 200000|canceled/],
])('rejects %s', async (_description, body, expected) => {
  await expect(fetchFromServer((_request, response) => response.end(body))).rejects.toThrow(
    expected,
  );
});

it('aborts a response that trickles past the timeout', async () => {
  await expect(fetchFromServer(createEndlessHandler(' '), 200)).rejects.toThrow('canceled');
});

it('aborts an endless response at the size limit', async () => {
  const oneHourMs = 3_600_000;

  const request = fetchFromServer(createEndlessHandler(' '.repeat(50_000)), oneHourMs);

  await expect(request).rejects.toThrow('canceled');
});
