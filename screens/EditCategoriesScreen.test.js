import { fireEvent, screen } from '@testing-library/react-native';
import { launch, openTab, tap, type } from '../test/app';
import { DEFAULT_CATEGORIES } from '../utils/rouletteCategories';

const three = DEFAULT_CATEGORIES.slice(0, 3);

async function openEditor() {
  const app = await launch({ stored: { rouletteCategories: three } });
  await openTab('Roulette');
  await tap('Edit categories');
  return app;
}

test('a rename, a deletion and a screen reader’s move are saved', async () => {
  const app = await openEditor();
  await tap('Rename Ramen');
  await type('Name', '초밥');
  await tap('Rename');
  expect(screen.getByText('“Sushi” is already on the list.')).toBeTruthy();
  await type('Name', 'Tonkotsu');
  await tap('Cancel');
  await tap('Keep editing');
  await tap('Rename');
  await tap('Delete Sushi');
  fireEvent(screen.getByLabelText('Reorder Pizza'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await tap('Save');
  expect(screen.queryByLabelText('New category')).toBeNull();

  const { store } = await app.relaunch();
  expect(store.get('rouletteCategories').map(({ label }) => label)).toEqual(['Pizza', 'Tonkotsu']);
});

test('leaving asks about typed text and unsaved changes, and a reset asks too', async () => {
  const { store } = await openEditor();
  await type('New category', 'Pho');
  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByDisplayValue('Pho')).toBeTruthy();
  await type('New category', '');

  await tap('Reset to defaults');
  await tap('Reset');
  expect(screen.getAllByRole('switch')).toHaveLength(DEFAULT_CATEGORIES.length);
  await tap('Back');
  await tap('Discard');
  expect(screen.queryByLabelText('New category')).toBeNull();
  expect(store.get('rouletteCategories')).toEqual(three);
});
