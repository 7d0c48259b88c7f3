import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { phone } from '../../../test/phone';
import {
  discardPdf,
  downloadPdf,
  forgetPassport,
  keepPassport,
  keptPassport,
  sweepTemporaryPdfs,
} from './pdfFiles';

const server = createServer((request, response) => {
  if (request.url === '/gone') {
    response.writeHead(410).end('This link has expired.');
  } else if (request.url !== '/held') {
    response.end(`%PDF-${request.url}`);
  }
});
const download = path =>
  downloadPdf(`http://127.0.0.1:${server.address().port}${path}`);
const contentOf = file => readFileSync(fileURLToPath(file.uri), 'utf8');

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());
afterEach(() => jest.useRealTimers());

test('a download is a file until it is discarded', async () => {
  const [first, second] = await Promise.all([download('/a'), download('/b')]);
  expect([contentOf(first), contentOf(second)]).toEqual(['%PDF-/a', '%PDF-/b']);
  await discardPdf(first);
  await discardPdf(first);
  expect(phone.files()).toHaveLength(1);
  await sweepTemporaryPdfs();
  expect(phone.files()).toEqual([]);
});

test('a refused or offline download fails and leaves no file', async () => {
  await expect(download('/gone')).rejects.toThrow('410');
  phone.setOnline(false);
  await expect(download('/a')).rejects.toThrow('offline');
  expect(phone.files()).toEqual([]);
});

describe('a slow download', () => {
  const pause = async milliseconds => {
    await new Promise(resolve => realTimeout(resolve, 50));
    jest.advanceTimersByTime(milliseconds);
  };
  const realTimeout = setTimeout;
  const startHeld = async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const downloading = download('/held');
    const [, response] = await once(server, 'request');
    response.write('%PDF-');
    return { downloading, response };
  };

  test('goes on past 15 s while bytes keep coming', async () => {
    const { downloading, response } = await startHeld();
    await pause(14_000);
    response.write('slow');
    await pause(14_000);
    response.end();
    expect(contentOf(await downloading)).toBe('%PDF-slow');
  });

  test('fails after 15 s of silence and leaves no part behind', async () => {
    const { downloading } = await startHeld();
    await pause(15_000);
    await expect(downloading).rejects.toThrow(/abort/i);
    expect(phone.files()).toEqual([]);
  });
});

test('a kept passport outlasts discards and sweeps, out of backups', async () => {
  const file = await download('/a');
  await Promise.all([keepPassport('order-a', file), discardPdf(file)]);
  await discardPdf(await keptPassport('order-a'));
  await sweepTemporaryPdfs();

  expect(contentOf(await keptPassport('order-a'))).toBe('%PDF-/a');
  expect(phone.files()).toEqual(['Documents/passport/order-a.pdf']);
  expect(phone.notBackedUp).toEqual([`${phone.folders.documents}/passport`]);
});

test('only the last passport is kept, and only for its own order', async () => {
  await keepPassport('order-a', await download('/a'));
  await keepPassport('order-b', await download('/b'));
  await keepPassport('order-b', await keptPassport('order-b'));
  expect(await keptPassport('order-a')).toBeNull();
  expect(contentOf(await keptPassport('order-b'))).toBe('%PDF-/b');
});

test('a failed copy leaves the earlier passport', async () => {
  await keepPassport('order-a', await download('/a'));
  const lost = await download('/b');
  await discardPdf(lost);
  await expect(keepPassport('order-b', lost)).rejects.toThrow('ENOENT');
  expect(contentOf(await keptPassport('order-a'))).toBe('%PDF-/a');
});

test('signing out during a copy still leaves nothing', async () => {
  const file = await download('/a');
  await Promise.all([
    keepPassport('order-a', file),
    forgetPassport(),
    sweepTemporaryPdfs(),
  ]);
  expect(phone.files()).toEqual([]);
});
