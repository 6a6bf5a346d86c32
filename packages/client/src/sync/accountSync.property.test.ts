import fc from 'fast-check';
import { buildItem } from '../../../../test/helpers/builders';
import { createMemoryServer } from '../../../../test/helpers/simulation/memoryServer';
import {
  advanceUntilSettled,
  startSyncedDevice,
} from '../../../../test/helpers/simulation/simulatedDevice';

const DOLL_IDS = ['a', 'b', 'c'];
const TEXT_FIELDS = ['storageLocation', 'personalNotes'];

const createStep = (kind, fields = {}) =>
  fc.record({ kind: fc.constant(kind), deviceIndex: fc.constantFrom(0, 1), ...fields });
const dollId = fc.constantFrom(...DOLL_IDS);
const editStep = createStep('edit', { dollId, field: fc.constantFrom(...TEXT_FIELDS) });
const faultSteps = [
  createStep('setLink', {
    mode: fc.constantFrom('connected', 'reset', 'stalled', 'losingAcknowledgements'),
  }),
  createStep('restart'),
  createStep('switchAccount'),
  createStep('wait', { durationMs: fc.constantFrom(1, 25, 45, 600, 20_000) }),
  createStep('wait', { durationMs: fc.constantFrom(25, 45, 200) }),
];
const createScript = (steps) => fc.array(fc.oneof(...steps), { minLength: 10, maxLength: 60 });
const anyScript = createScript([
  { arbitrary: editStep, weight: 5 },
  createStep('remove', { dollId }),
  ...faultSteps,
]);

/** Runs `steps` on two devices, then repairs every fault and lets both finish syncing. */
async function runScript(steps) {
  const server = createMemoryServer(DOLL_IDS.map((id) => buildItem({ dollId: id })));
  const devices = [await startSyncedDevice(server), await startSyncedDevice(server)];
  const acceptedEdits = [];

  for (const [stepIndex, step] of steps.entries()) {
    const device = devices[step.deviceIndex];
    if (step.kind === 'edit' || step.kind === 'remove') {
      const field = step.field ?? 'removedAt';
      const value = step.kind === 'edit' ? `value ${stepIndex}` : Date.now();
      const { savedEdits } = await device.editItem(step.dollId, { [field]: value });
      acceptedEdits.push(...savedEdits.map((edit) => ({ ...edit, device, field, value })));
    }
    if (step.kind === 'setLink') device.link.setMode(step.mode);
    if (step.kind === 'restart') await device.startApp();
    if (step.kind === 'switchAccount') device.isOwnerSignedIn = !device.isOwnerSignedIn;
    await jest.advanceTimersByTimeAsync(step.durationMs ?? 0);
  }

  for (const device of devices) {
    device.link.setMode('connected');
    device.isOwnerSignedIn = true;
  }
  await advanceUntilSettled();
  for (const device of devices) await device.sync.close();
  return { server, devices, acceptedEdits };
}

function checkProperty(script, assertOutcome) {
  const property = fc.asyncProperty(script, async (steps) => assertOutcome(await runScript(steps)));
  return fc.assert(property, { seed: 20_270_111, numRuns: 100 });
}

beforeEach(() => jest.useFakeTimers());

test('every accepted edit ends applied or visibly in conflict', () =>
  checkProperty(anyScript, ({ server, acceptedEdits }) => {
    for (const edit of acceptedEdits) {
      const { dollId, device, field, value } = edit;
      const isApplied = server.writtenItems.some(
        (item) =>
          item.dollId === dollId && (field === 'removedAt' ? item[field] : item[field] === value),
      );
      // A conflict holds the last value that this device entered for the field.
      const conflict = device.getQueue().conflicts.find((entry) => entry.dollId === dollId);
      const isInConflict = acceptedEdits
        .slice(acceptedEdits.indexOf(edit))
        .some((laterEdit) => laterEdit.value === conflict?.patch[field]?.new);

      expect(isApplied || isInConflict).toBe(true);
    }
  }));

test('a replay of every accepted edit changes nothing', () =>
  checkProperty(anyScript, ({ server, acceptedEdits }) => {
    const writeCount = server.writtenItems.length;

    acceptedEdits.forEach(server.applyEdit);

    expect(server.writtenItems).toHaveLength(writeCount);
  }));

test('edits to different fields both survive', () => {
  const ownFieldStep = editStep.map((step) => ({ ...step, field: TEXT_FIELDS[step.deviceIndex] }));
  const script = createScript([{ arbitrary: ownFieldStep, weight: 5 }, ...faultSteps]);

  return checkProperty(script, ({ server, acceptedEdits }) => {
    for (const { dollId, field } of acceptedEdits) {
      const lastEdit = acceptedEdits.findLast(
        (edit) => edit.dollId === dollId && edit.field === field,
      );
      expect(server.itemsById.get(dollId)[field]).toBe(lastEdit.value);
    }
  });
});

test('no patch writes to a removed doll', () =>
  checkProperty(anyScript, ({ server }) => {
    for (const id of DOLL_IDS) {
      const writes = server.writtenItems.filter((item) => item.dollId === id);
      expect(writes.slice(0, -1).filter((item) => item.removedAt !== null)).toEqual([]);
    }
  }));

test('both devices end equal to the server', () =>
  checkProperty(anyScript, ({ server, devices }) => {
    for (const device of devices) {
      expect(device.sync.itemStore.getState().itemsById).toEqual(server.itemsById);
    }
  }));

test('no edit is sent under another account', () =>
  checkProperty(anyScript, ({ devices }) => {
    expect(devices.map((device) => device.foreignRequestCount)).toEqual([0, 0]);
  }));
