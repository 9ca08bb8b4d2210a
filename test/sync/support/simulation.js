import assert from 'node:assert';
import fc from 'fast-check';
import { createRandom } from '../../../dev/samples/random';
import { getRecordKey } from '../../../protocol/records';
import { setEntryTime } from '../../../src/rules/entries';
import {
  applyOperation,
  operationsArbitrary,
} from '../../support/randomOperations';
import { getRelativeDay, readAllRecords } from '../../support/readers';
import { recountSummary } from '../../support/recount';
import { createTestApp } from '../../support/testApp';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../support/timeUnits';
import { createSimulatedServer } from './simulatedServer';
import { readQueue, readSyncedRecords, sortByKey } from './storedVersions';
import { createWriteLog } from './writeLog';

const STEP_COUNT = 40;
const CLOCK_ERRORS_MS = [
  0,
  0,
  0,
  -HOUR_MS,
  -2 * DAY_MS,
  4 * MINUTE_MS,
  HOUR_MS,
  400 * DAY_MS,
];
const HISTORY = { elapsedDays: 2, getStickCount: () => 2 };

/** Edits, moves or deletes one of the first few sticks, so that phones often collide. */
function editStick(phone, random) {
  const sticks = readAllRecords(phone).filter(
    ({ kind }) => kind === 'stickLog',
  );
  const stick = random.pickItem(sticks.slice(0, 4));
  const day = getRelativeDay(phone, random.getInteger(-2, 0));
  if (stick) {
    phone.store.commit(
      random.pickItem([
        { save: [{ ...stick, triggerId: random.createId() }] },
        { save: [setEntryTime(stick, `${day}T23:59:00.000+01:00`)] },
        { remove: [stick] },
      ]),
    );
  }
}

function assertConverged({ phones, serverRecords, writeLog }) {
  assert.deepEqual(
    serverRecords.map(getRecordKey),
    writeLog.listKeys(),
    'The server lacks a written record',
  );
  assert.deepEqual(
    serverRecords.filter(record => !writeLog.isLatestWrite(record)),
    [],
    'A replaced version won',
  );
  for (const phone of phones) {
    assert.deepEqual(readSyncedRecords(phone), serverRecords);
    assert.deepEqual(readQueue(phone), []);
    assert.deepEqual(phone.store.getSummary(), recountSummary(phones[0].store));
  }
}

/**
 * Three phones use one account through offline spells, lost replies, repeated requests, wrong
 * clocks and edits during upload.
 * @throws AssertionError unless they end equal, with a latest write of every record.
 */
export async function runSimulation(seed) {
  const random = createRandom(seed);
  const isDrawn = percent => random.getInteger(1, 100) <= percent;
  const [operations] = fc.sample(operationsArbitrary, { seed, numRuns: 1 });
  const server = await createSimulatedServer();
  const writeLog = createWriteLog();
  const offlinePhones = new Set();
  let areFaultsEnabled = false;

  function changeRecords(phone) {
    phone.setTime(server.getInstant() + random.pickItem(CLOCK_ERRORS_MS));
    writeLog.trackWrites(phone, () =>
      isDrawn(50)
        ? editStick(phone, random)
        : applyOperation(phone, random.pickItem(operations)),
    );
  }

  async function fetchWithFaults(phone, sendRequest) {
    if (offlinePhones.has(phone)) {
      throw new TypeError('The phone is offline');
    }
    if (isDrawn(15)) {
      await sendRequest();
    }
    const response = await sendRequest();
    if (isDrawn(20)) {
      changeRecords(phone);
    }
    if (isDrawn(20)) {
      throw new TypeError('The reply was lost');
    }
    return response;
  }

  async function createPhone(history) {
    const network = {
      apiUrl: '',
      fetch(path, { body }) {
        const sendRequest = () => server.handleRequest(path, body);
        return areFaultsEnabled
          ? fetchWithFaults(phone, sendRequest)
          : sendRequest();
      },
    };
    const phone = createTestApp({ history, adapters: { network } });
    writeLog.addPhone(phone);
    await phone.actions.signIn({ address: 'name@example.com', code: '000000' });
    await phone.actions.syncRecords();
    return phone;
  }

  const phones = [
    await createPhone(HISTORY),
    await createPhone(),
    await createPhone(),
  ];
  const syncPhones = selectedPhones =>
    Promise.all(selectedPhones.map(phone => phone.actions.syncRecords()));

  areFaultsEnabled = true;
  for (let step = 0; step < STEP_COUNT; step += 1) {
    server.advanceTime(random.pickItem([0, MINUTE_MS, 3 * HOUR_MS]));
    const phone = random.pickItem(phones);
    if (isDrawn(15) && !offlinePhones.delete(phone)) {
      offlinePhones.add(phone);
    }
    changeRecords(phone);
    await syncPhones(phones.filter(() => isDrawn(25)));
  }
  areFaultsEnabled = false;
  // The first round uploads, and the second delivers those uploads to the others.
  await syncPhones(phones);
  await syncPhones(phones);

  assertConverged({
    phones,
    writeLog,
    serverRecords: sortByKey(await server.listRecords()),
  });
}
