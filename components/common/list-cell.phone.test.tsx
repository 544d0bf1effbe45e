import { FlashList } from '@shopify/flash-list';
import { act, render, screen } from '@testing-library/react-native';

import { AppText } from './app-text';
import { ListCell } from './list-cell';

const list = (rows, cell) => (
  <FlashList
    data={rows}
    keyExtractor={(row) => row}
    renderItem={({ item }) => <AppText>{item}</AppText>}
    CellRendererComponent={cell}
  />
);

/** Gives a way to report the last row's layout after that row has gone. */
function shortenList(cell) {
  jest.useFakeTimers();
  render(list(['quay', 'harbour', 'letter'], cell));
  let row = screen.getByText('letter');
  while (!row.props.onLayout) row = row.parent;
  const { onLayout } = row.props;
  screen.rerender(list(['quay'], cell));
  return () => act(() => void onLayout({ nativeEvent: { layout: { width: 400, height: 60 } } }));
}

test('a layout that is reported after the list has shrunk is dropped', () => {
  shortenList(ListCell)();
  expect(screen.getByText('quay')).toBeOnTheScreen();
});

test('FlashList still needs this', () => {
  expect(shortenList(undefined)).toThrow('index out of bounds');
});
