import { createMemoryPhone } from '../../dev/stand-ins/memory-phone';
import { keepUpWithDueWork } from './due-work';
import { managedStore } from './managed.store';
import { osStore } from './os.store';

jest.useFakeTimers();

test('work is looked for at launch, while open and on return, the OS check first', async () => {
  const { device, controls } = createMemoryPhone();
  const done = [];
  osStore(device).setState({ checkIfDue: async () => done.push('os') });
  managedStore(device).setState({ reportIfDue: async () => done.push('report') });
  const doneWithin = async (minutes) => {
    await jest.advanceTimersByTimeAsync(minutes * 60_000);
    return done.splice(0);
  };

  const stop = keepUpWithDueWork(device);
  expect(await doneWithin(0)).toEqual(['os', 'report']);
  expect(await doneWithin(5)).toEqual(['os', 'report']);
  controls.set({ presence: 'background' });
  expect(await doneWithin(60)).toEqual([]);
  controls.set({ presence: 'active' });
  expect(await doneWithin(0)).toEqual(['os', 'report']);
  stop();
  expect(await doneWithin(60)).toEqual([]);
});
