import { screen } from '@testing-library/react-native';
import { launch, openTab } from './test/app';

test('every tab opens', async () => {
  await launch();
  for (const name of ['Roulette', 'Hobby', 'Impulse', 'Settings', 'Places']) {
    await openTab(name);
    expect(screen.getByRole('tab', { name, selected: true })).toBeOnTheScreen();
  }
});
