import { screen } from '@testing-library/react-native';
import { launch, openTab, pass, tap } from '../test/app';
import { DEFAULT_CATEGORIES } from '../utils/rouletteCategories';

const rouletteCategories = DEFAULT_CATEGORIES.slice(0, 3).map((category) => ({
  ...category,
  enabled: category.id !== 'sushi',
}));

afterEach(() => Math.random.mockRestore());

test('the draw is split evenly between the enabled categories', async () => {
  const random = jest.spyOn(Math, 'random');
  await launch({ stored: { rouletteCategories } });
  await openTab('Roulette');
  for (const [draw, name] of [
    [0.49, 'Ramen'],
    [0.5, 'Pizza'],
  ]) {
    random.mockReturnValue(draw);
    await tap('Spin');
    expect(screen.queryByText('Find nearby')).toBeNull();
    await pass(2500);
    expect(screen.getByRole('heading', { name })).toBeTruthy();
  }
  expect(screen.getByText('3 of 5 left')).toBeTruthy();
});

test('quitting mid-spin keeps the result that was paid for', async () => {
  const random = jest.spyOn(Math, 'random');
  const app = await launch({ stored: { rouletteCategories } });
  await openTab('Roulette');
  random.mockReturnValue(0.9);
  await tap('Spin');
  await app.relaunch();
  await openTab('Roulette');
  expect(screen.getByRole('heading', { name: 'Pizza' })).toBeTruthy();
  expect(screen.getByText('4 of 5 left')).toBeTruthy();
});
