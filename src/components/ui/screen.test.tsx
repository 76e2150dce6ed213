// Both tests fail without the patch of @shopify/flash-list.
import { ConsecutiveNumbers } from '@shopify/flash-list/dist/recyclerview/helpers/ConsecutiveNumbers';
import { RenderStackManager } from '@shopify/flash-list/dist/recyclerview/RenderStackManager';
import { act, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ListScreen } from './screen';

const numbers = (length) => Array.from({ length }, (_, index) => index);

const listOf = (length) => (
  <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
    <ListScreen
      list={{ data: numbers(length), renderItem: ({ item }) => <Text>Row {item}</Text> }}
    />
  </SafeAreaInsetsContext>
);

test('a row may report its size after it has left the list', () => {
  jest.useFakeTimers();
  render(listOf(5));
  let cell = screen.getByText('Row 4');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  screen.rerender(listOf(4));
  act(() => onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } }));
  expect(screen.getAllByText(/Row/)).toHaveLength(4);
});

test('however a list is scrolled and filtered, each recycled cell holds a row of its own', () => {
  const step = fc.record({
    rows: fc.subarray(numbers(40).map(String)),
    scrolledTo: fc.nat(40),
    fitting: fc.integer({ min: 12, max: 17 }),
  });
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      const recycler = new RenderStackManager();
      for (const { rows, scrolledTo, fitting } of steps) {
        const last = Math.min(scrolledTo + fitting, rows.length) - 1;
        const inView = new ConsecutiveNumbers(Math.max(0, last + 1 - fitting), last);
        recycler.sync(
          (index) => rows[index],
          () => 'row',
          inView,
          rows.length,
        );

        const drawn = [...recycler.getRenderStack().values()].map(({ index }) => index);
        expect(drawn).toEqual([...new Set(drawn)].filter((index) => index < rows.length));
        expect(drawn).toEqual(expect.arrayContaining(inView.toArray()));
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
