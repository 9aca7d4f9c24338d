import { screen } from '@testing-library/react-native';
import { launch, openTab, pass, resume, tap } from '../test/app';

async function startCheck() {
  await launch({ stored: { impulseChoice: { urge: 'social', intensity: 'mild' } } });
  await openTab('Impulse');
  await tap('Check me');
}

function expectRide(secondsLeft, cue) {
  expect(screen.getByLabelText(`${secondsLeft} seconds left`)).toBeOnTheScreen();
  expect(screen.getByText(cue)).toBeOnTheScreen();
}

test('the minute keeps true time through the background, and can be taken again', async () => {
  await startCheck();
  await tap('Ride it out');
  expectRide(60, 'Breathe in');
  await pass(4000);
  expectRide(56, 'Breathe out');

  // In the background the clock moves and timers don't.
  jest.setSystemTime(Date.now() + 37_000);
  await resume();
  expectRide(19, 'Breathe in');
  jest.setSystemTime(Date.now() + 3_600_000);
  await resume();
  expectRide(0, 'That was a minute');

  await tap('One more minute');
  await pass(1000);
  expectRide(59, 'Breathe in');
});

test('going back finds the same message, and nothing more is spent', async () => {
  await startCheck();
  await tap('Another one');
  const message = screen.getByTestId('reality-check').props.children;
  await tap('Ride it out');
  expect(screen.queryByTestId('reality-check')).toBeNull();
  await tap('Back');
  expect(screen.getByTestId('reality-check')).toHaveTextContent(message);
  await tap('Not this time');
  expect(screen.getByText('2 of 3 left')).toBeOnTheScreen();
});
