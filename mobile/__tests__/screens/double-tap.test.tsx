import { fireEvent, render, screen } from '@testing-library/react-native';
import { Tappable } from '@/components/ui/Tappable';

test('a second tap in the same place reaches only a control that repeats', () => {
  const heard = [];
  const control = (name, repeats) => (
    <Tappable aria-label={name} repeats={repeats} onPress={() => heard.push(name)} />
  );
  render(
    <>
      {control('first', false)}
      {control('successor', false)}
      {control('stepper', true)}
    </>,
  );
  for (const [name, timestamp, pageY] of [
    ['first', 1000, 100],
    ['successor', 1200, 105],
    ['stepper', 1400, 100],
    ['stepper', 2000, 100],
    ['stepper', 2150, 100],
    ['first', 2300, 300],
  ])
    fireEvent.press(screen.getByLabelText(name), { nativeEvent: { pageX: 50, pageY, timestamp } });
  expect(heard).toEqual(['first', 'stepper', 'stepper', 'first']);
});
