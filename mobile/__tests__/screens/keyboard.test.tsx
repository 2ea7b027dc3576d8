import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { ScrollBody } from '@/components/layout/ScreenFrame';

afterEach(() => jest.restoreAllMocks());

/** Where a body scrolls to when the keyboard leaves it 300 points. */
function scrollsFor({ top, height, offset = 0 }) {
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout: (_, answer) => answer(0, top, 200, height) });
  render(<ScrollBody>{null}</ScrollBody>);
  const body = screen.UNSAFE_getByType(ScrollView);
  body.instance.scrollTo.mockClear();
  fireEvent.scroll(body, { nativeEvent: { contentOffset: { y: offset } } });
  fireEvent(body, 'layout', { nativeEvent: { layout: { height: 300 } } });
  return body.instance.scrollTo.mock.calls.map(([{ y }]) => y);
}

test('a field that the keyboard would cover is scrolled into view', () => {
  const [y] = scrollsFor({ top: 500, height: 48 });
  expect(y).toBeGreaterThanOrEqual(500 + 48 - 300);
  expect(y).toBeLessThan(500);
});

test('a field that is taller than the room keeps its top in view', () => {
  expect(scrollsFor({ top: 500, height: 400 })).toEqual([500]);
});

test('a field that stays in view moves nothing', () => {
  expect(scrollsFor({ top: 500, height: 48, offset: 400 })).toEqual([]);
});
