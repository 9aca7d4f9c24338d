import { fireEvent, screen } from '@testing-library/react-native';
import { HOBBIES } from '../constants/hobby/hobbies';
import { QUESTIONS } from '../constants/hobby/questions';
import { PAUSE_MS } from '../hooks/useQuiz';
import { launch, openTab, pass, settle, tap } from '../test/app';
import { topMatches } from '../utils/hobbyMatch';

const USED_UP = [{ feature: 'hobby', date: '2027-01-06', used: 2, bonus: 0 }];
const option = (index) => screen.getAllByRole('radio')[index];
const headings = () => screen.getAllByRole('heading').map(({ props }) => props.children);
const nameOf = ({ hobbyId }) => HOBBIES.find(({ id }) => id === hobbyId).name.en;

async function pause() {
  await pass(PAUSE_MS);
  await settle();
}

async function start(button = 'Start quiz') {
  await tap(button);
  await pause();
}

async function answer(count, index = 0) {
  for (let n = 0; n < count; n += 1) {
    fireEvent.press(option(index));
    await pause();
  }
}

test('double taps answer one question each and spend one use, and the result is kept', async () => {
  const app = await launch();
  await openTab('Hobby');
  await tap('Start quiz');
  fireEvent.press(option(2));
  await pause();
  for (const { id } of QUESTIONS) {
    expect(screen.getByText(`Question ${id} of 10`)).toBeOnTheScreen();
    fireEvent.press(option(0));
    await pass(200);
    fireEvent.press(option(1));
    await pause();
  }
  const top = topMatches(Array(10).fill(1));
  expect(headings()).toEqual(['Top three', ...top.map(nameOf)]);
  expect(screen.getByText('1 of 2 left')).toBeOnTheScreen();

  await app.relaunch();
  await openTab('Hobby');
  await tap(/^Your last result/);
  expect(headings()).toEqual(['Top three', ...top.map(nameOf)]);
  expect(screen.getAllByText(/% match/).map(({ props }) => props.children)).toEqual(
    top.map(({ matchPct }) => `${matchPct}% match`),
  );
  expect(screen.getByText('1 of 2 left')).toBeOnTheScreen();
});

test('Back shows the earlier answer, which can be changed, and leaves from question 1', async () => {
  const { store } = await launch();
  await openTab('Hobby');
  await start();
  await tap('Back');
  expect(screen.getByText('2 of 2 left')).toBeOnTheScreen();

  await start();
  await answer(2, 1);
  await tap('Back');
  expect(screen.getByText('Question 2 of 10')).toBeOnTheScreen();
  expect(option(1)).toBeChecked();
  fireEvent.press(option(0));
  await tap('Back');
  await pause();
  expect(screen.getByText('Question 2 of 10')).toBeOnTheScreen();
  await answer(9, 2);
  expect(store.get('hobbyResult').answers).toEqual([2, 3, 3, 3, 3, 3, 3, 3, 3, 3]);
});

test('the limit is met before question 1, from Start and from Retake, and an ad lifts it', async () => {
  await launch({ stored: { usage: USED_UP } });
  await openTab('Hobby');
  await start();
  expect(screen.getByText('No quizzes left today')).toBeOnTheScreen();
  expect(screen.queryByText('Question 1 of 10')).toBeNull();

  await tap('Watch ad');
  await start();
  await answer(10);
  await start('Retake');
  expect(screen.getByText('No quizzes left today')).toBeOnTheScreen();
  await tap('Watch ad');
  await start('Retake');
  expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();

  await tap('Leave quiz');
  expect(screen.getByText('1 of 4 left')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Your last result/ })).toBeOnTheScreen();
});

test('a refund that lands mid-quiz does not cost the result', async () => {
  let answerCheck;
  const entitlement = {
    isSupporter: true,
    productId: 'coffee',
    transactionId: 't1',
    purchasedAt: '2027-01-06T00:00:00.000Z',
    source: 'purchase',
  };
  await launch({
    stored: { usage: USED_UP, purchase: { entitlement, isPending: false } },
    billing: { currentEntitlement: () => new Promise((resolve) => (answerCheck = resolve)) },
  });
  await openTab('Hobby');
  await start();
  await answer(5);
  answerCheck(null);
  await settle();
  await answer(5);
  expect(screen.getAllByText(/% match/)).toHaveLength(3);
  expect(screen.getByText('0 of 2 left')).toBeOnTheScreen();
});

test('a stored result opens without a hobby that the app no longer has', async () => {
  const top = ['retired', 'chess', 'yoga'].map((hobbyId) => ({ hobbyId, matchPct: 80 }));
  const hobbyResult = { id: 'r1', takenAt: '2027-01-05T00:00:00.000Z', answers: [], top };
  await launch({ stored: { hobbyResult } });
  await openTab('Hobby');
  await tap('Your last result: Chess, Yoga');
  expect(headings()).toEqual(['Top three', 'Chess', 'Yoga']);
});
