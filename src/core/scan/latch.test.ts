import { createLatch } from './latch';

function setUp() {
  let now = 0;
  const latch = createLatch(() => now);
  const seeAfter = (ms, text) => {
    now += ms;
    return latch.see(text);
  };
  return { latch, seeAfter, wait: (ms) => (now += ms) };
}

test('two codes that stay in view are new once each', () => {
  const { seeAfter } = setUp();
  const sightings = [...'abababababab'].map((text) => seeAfter(500, text));
  expect(sightings).toEqual(['new', 'new', ...Array(10).fill('held')]);
});

test('a code is new again after the camera has looked away', () => {
  const { seeAfter } = setUp();
  expect([seeAfter(0, 'a'), seeAfter(2500, 'a')]).toEqual(['new', 'new']);
});

test('a code that is still there after a look at its result is not scanned twice', () => {
  const { latch, seeAfter, wait } = setUp();
  seeAfter(0, 'a');
  wait(60_000);
  latch.cameraStarted();
  expect([seeAfter(2500, 'a'), seeAfter(0, 'b')]).toEqual(['lingering', 'new']);
});
