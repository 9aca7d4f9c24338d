import { foldText } from '../../utils/searchText.js';
import { INTENSITIES, URGES } from '../choices.js';
import { MESSAGES_BY_URGE, poolOf } from './index.js';

const MESSAGES = Object.values(MESSAGES_BY_URGE).flat();
const FIELDS = ['text', 'alternative'];

const POOL_SIZE = 16;
const MAX_SAME_OPENING = 3;
const MAX_SIMILARITY = 0.4;
const NIGHT_URGES = ['snacks', 'drinks'];
const FREE_PLACES = ['park', 'sight', 'museum'];

const LANGUAGES = {
  en: {
    maxLength: 160,
    script: /^\P{Script=Hangul}*[a-z]\P{Script=Hangul}*$/u,
    // Whole words, so that a pigeon is welcome.
    labels: /\b(losers?|pigs?|addict(s|ed)?|lazy|laziness|pathetic)\b/i,
    bodyTalk: /\b(calories?|diet(s|ing)?|overweight|waistline|junk food)\b/i,
    // A Hangul syllable holds two or three letters, so shorter runs say as much.
    runLength: 4,
  },
  ko: {
    maxLength: 80,
    script: /\p{Script=Hangul}/u,
    labels: /돼지|폐인|한심|의지\s?박약|중독자/,
    bodyTalk: /칼로리|다이어트|몸무게|체중|뱃살|살찌|살쪄/,
    runLength: 2,
  },
};

/** Every text and alternative of one language, named so that a failure says where to look. */
const linesIn = (language) =>
  MESSAGES.flatMap((message) =>
    FIELDS.map((field) => ({ name: `${message.id} ${field}`, value: message[field][language] })),
  );

/** The names of the lines that share a key, for each key that more than `limit` lines share. */
function crowds(lines, keyOf, limit) {
  const groups = new Map();
  for (const { name, value } of lines) {
    const key = keyOf(value);
    groups.set(key, [...(groups.get(key) ?? []), name]);
  }
  return [...groups].filter(([, names]) => names.length > limit);
}

function characterRuns(value, length) {
  const letters = foldText(value).replaceAll(' ', '');
  const count = letters.length - length + 1;
  return new Set(Array.from({ length: count }, (_, start) => letters.slice(start, start + length)));
}

/** Pairs of lines whose character runs mostly overlap, by the Dice coefficient. */
function nearCopies(lines, runLength) {
  const runs = lines.map(({ value }) => characterRuns(value, runLength));
  const earlierLinesWith = new Map();
  const pairs = [];

  runs.forEach((own, index) => {
    const shared = new Map();
    for (const run of own) {
      const earlier = earlierLinesWith.get(run) ?? [];
      for (const other of earlier) shared.set(other, (shared.get(other) ?? 0) + 1);
      earlierLinesWith.set(run, [...earlier, index]);
    }
    for (const [other, count] of shared) {
      const similarity = (2 * count) / (own.size + runs[other].size);
      if (similarity > MAX_SIMILARITY) pairs.push([lines[other], lines[index]]);
    }
  });
  return pairs;
}

test('every urge and intensity that the screen offers has a pool of its own', () => {
  for (const urge of URGES) {
    for (const intensity of INTENSITIES) {
      expect(poolOf(urge, intensity)).toMatchObject(Array(POOL_SIZE).fill({ urge, intensity }));
    }
  }
});

describe.each(Object.entries(MESSAGES_BY_URGE))('%s.json', (urge, messages) => {
  test(`has ${POOL_SIZE} numbered messages at each intensity`, () => {
    const expected = INTENSITIES.flatMap((intensity) =>
      Array.from({ length: POOL_SIZE }, (_, index) => ({
        id: `${urge}-${intensity}-${String(index + 1).padStart(2, '0')}`,
        urge,
        intensity,
      })),
    );
    expect(messages).toMatchObject(expected);
  });

  test('gives each message a text and an alternative in both languages, and no stray field', () => {
    const bilingual = { en: expect.any(String), ko: expect.any(String) };
    for (const message of messages) {
      const { id, intensity, placeCategory } = message;
      expect(message).toEqual({
        id,
        urge,
        intensity,
        text: bilingual,
        alternative: bilingual,
        placeCategory,
      });
    }
  });

  test.each(Object.keys(LANGUAGES))(
    `opens at most ${MAX_SAME_OPENING} messages with the same two words in %s`,
    (language) => {
      const texts = messages.map(({ id, text }) => ({ name: id, value: text[language] }));
      const opening = (value) => foldText(value).split(' ', 2).join(' ');
      expect(crowds(texts, opening, MAX_SAME_OPENING)).toEqual([]);
    },
  );

  const outings = messages.filter((message) => 'placeCategory' in message);

  if (NIGHT_URGES.includes(urge)) {
    test('links to no place, since the urge comes at night', () => {
      expect(outings).toEqual([]);
    });
  } else {
    test('links four to six alternatives to a park, sight or museum', () => {
      expect(outings.filter(({ placeCategory }) => !FREE_PLACES.includes(placeCategory))).toEqual(
        [],
      );
      expect(outings.length).toBeGreaterThanOrEqual(4);
      expect(outings.length).toBeLessThanOrEqual(6);
    });
  }
});

describe.each(Object.entries(LANGUAGES))('every line in %s', (language, rules) => {
  const linesWhere = (isWrong) => linesIn(language).filter(({ value }) => isWrong(value));

  test('is written in that language', () => {
    expect(linesWhere((value) => !rules.script.test(value))).toEqual([]);
  });

  test(`is at most ${rules.maxLength} characters long`, () => {
    expect(linesWhere((value) => value.length > rules.maxLength)).toEqual([]);
  });

  test('has typographic quotes and single spaces between words only', () => {
    expect(linesWhere((value) => /['"]|^ | $| {2}|[^\S ]/.test(value))).toEqual([]);
  });

  test('puts no label on the reader', () => {
    expect(linesWhere((value) => rules.labels.test(value))).toEqual([]);
  });

  test('leaves weight and dieting alone', () => {
    expect(linesWhere((value) => rules.bodyTalk.test(value))).toEqual([]);
  });

  test('is used once', () => {
    expect(crowds(linesIn(language), foldText, 1)).toEqual([]);
  });

  test('is no near copy of another', () => {
    expect(nearCopies(linesIn(language), rules.runLength)).toEqual([]);
  });
});

describe('the near-copy check', () => {
  test.each([
    {
      language: 'en',
      original: 'That game will still be there tomorrow, and so will you.',
      nounSwapped: 'That cigarette will still be there tomorrow, and so will you!',
      sameSubject: 'Tomorrow the game gets a patch, and your sword gets worse.',
    },
    {
      language: 'ko',
      original: '그 게임은 내일도 그 자리에 있을 거예요.',
      nounSwapped: '그 담배는 내일도 그 자리에 있을 거예요!',
      sameSubject: '내일 게임 패치가 나오면 그 무기는 창고행이에요.',
    },
  ])('catches a swapped noun and allows a shared subject in $language', ({ language, ...set }) => {
    const lines = Object.entries(set).map(([name, value]) => ({ name, value }));
    const pairs = nearCopies(lines, LANGUAGES[language].runLength);
    expect(pairs.map((pair) => pair.map(({ name }) => name))).toEqual([
      ['original', 'nounSwapped'],
    ]);
  });
});
