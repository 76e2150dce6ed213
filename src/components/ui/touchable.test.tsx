import { act, fireEvent, screen } from '@testing-library/react-native';

import { phoneWithOpenSafe, titlesOf } from '@/stores/testing/safe-phone';

import { press, renderApp } from '../../../dev/testing/render-app';

/** As a busy phone delivers a double tap: with no render between the two. */
async function pressTwiceAtOnce(name) {
  const button = await screen.findByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

// A safe is opened before the app is rendered, and needs timers that run.
beforeEach(() => jest.useRealTimers());

test('a double tap on Delete leaves the entry in the recycle bin', async () => {
  const { device, safe } = await phoneWithOpenSafe({ entries: 1 });
  const [{ uuid, groupUuid }] = safe().safe.entries;
  renderApp(device, `/safe/group?id=${groupUuid}`);
  await press(/^Harbour Bank 0/);
  await press('Delete entry');
  await pressTwiceAtOnce('Delete');
  expect(safe().safe.entry(uuid)).toMatchObject({ groupUuid: safe().safe.recycleBinUuid });
  await screen.findByText('Undo');
});

test('a double tap on Save adds one entry, and a later tap still counts', async () => {
  const { device, safe } = await phoneWithOpenSafe({ entries: 0 });
  renderApp(device, `/safe/edit?group=${safe().safe.rootUuid}`);
  await press('Save');
  await screen.findByText('Enter a title.');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Library');
  await pressTwiceAtOnce('Save');
  await screen.findByText('Saved');
  expect(titlesOf(safe().safe)).toEqual(['Library']);
});
