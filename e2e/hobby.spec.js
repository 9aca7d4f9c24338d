import { QUESTIONS } from '../constants/hobby/questions.js';
import { settings } from '../test/stored.js';
import { control, expect, expectUsable, launch, openTab, tap, test, text } from './app.js';

const optionOf = (page, question, language = 'en') =>
  control(page, question.options[0].text[language], 'radio');

async function answer(page, count) {
  for (const question of QUESTIONS.slice(0, count)) await optionOf(page, question).click();
}

test('acceptance 8: ten answers give three hobbies and spend a use; leaving spends none', async ({
  page,
}) => {
  await launch(page);
  await openTab(page, 'Hobby');
  await expect(text(page, '2 of 2 left')).toBeVisible();
  await tap(page, 'Start quiz');
  await answer(page, 10);
  await expect(text(page, /^\d+% match$/)).toHaveCount(3);
  await expect(text(page, '1 of 2 left')).toBeVisible();

  await tap(page, 'Retake');
  await answer(page, 4);
  await expect(text(page, 'Question 5 of 10')).toBeVisible();
  await tap(page, 'Leave quiz');
  await expect(control(page, 'Start quiz')).toBeVisible();
  await expect(text(page, '1 of 2 left')).toBeVisible();

  await page.reload();
  await openTab(page, 'Hobby');
  await expect(text(page, '1 of 2 left')).toBeVisible();
  await tap(page, /^Your last result/);
  await expect(text(page, /^\d+% match$/)).toHaveCount(3);
});

test('double taps answer one question each, and Back undoes one', async ({ page }) => {
  await launch(page);
  await openTab(page, 'Hobby');
  await control(page, 'Start quiz').dblclick();
  for (const question of QUESTIONS) {
    await expect(text(page, `Question ${question.id} of 10`)).toBeVisible();
    await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
    if (question.id === 3) {
      await tap(page, 'Back');
      await expect(optionOf(page, QUESTIONS[1])).toBeChecked();
      await optionOf(page, QUESTIONS[1]).click();
    }
    await optionOf(page, question).dblclick();
  }
  await expect(text(page, '1 of 2 left')).toBeVisible();
  await expect(control(page, 'Retake')).toBeVisible();
});

for (const [language, tab, start, retake, back] of [
  ['en', 'Hobby', 'Start quiz', 'Retake', 'Back'],
  ['ko', '취미', '테스트 시작', '다시 하기', '뒤로'],
]) {
  test(`the quiz is usable on a small phone with large text, in ${language}`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await launch(page, { stored: { settings: settings({ language }) }, textScale: 2 });
    await openTab(page, tab);
    await tap(page, start);
    for (const question of QUESTIONS) {
      await expect(text(page, question.text[language])).toBeInViewport();
      await expectUsable(page);
      await optionOf(page, question, language).click();
    }
    await expect(control(page, retake)).toBeVisible();
    await expectUsable(page);
    await tap(page, back);
    await expect(control(page, start)).toBeVisible();
    await expectUsable(page);
  });
}
