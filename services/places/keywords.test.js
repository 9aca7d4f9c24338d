import { FOODS } from '../../constants/foods.js';
import { createMemorySource } from '../../test/memorySource.js';
import { placeAt, SEOUL } from '../../test/places.js';

// Made-up places: a name, then anything that differs from a restaurant with no stated cuisine.
const PLACES = [
  ['Ramen Ichi'],
  ['하카타라멘'],
  ['博多ラーメン'],
  ['멘야하나비', { cuisine: 'ramen' }],
  ['Hanabi', { cuisine: 'japanese;ramen' }],
  ['Sacramento Grill'],
  ['Ramen Bowl Shop', { category: 'shopping' }],
  ['할매순대국밥'],
  ['김밥천국'],
  ['Sushi Go'],
  ['바다초밥'],
  ['스시하루'],
  ['回転寿司まる'],
  ['Starbucks', { category: 'cafe' }],
  ['Polestar Books', { category: 'shopping', kind: 'shop=books' }],
  ['Pizzeria Roma'],
  ['동네피자'],
  ["Joe's Pizza"],
  ['커피 자판기', { category: 'cafe' }],
  ['커피장인', { category: 'cafe' }],
  ['왕돈까스'],
  ['경양돈가스'],
  ['Taco Loco'],
  ['Tacoma Diner'],
  ['Phở Hòa'],
  ['Phoenix Garden'],
  ["Mom's Touch"],
  ['Crème Brûlée Café', { category: 'cafe' }],
  ['Steak Out'],
  ['La Banquette', { cuisine: 'poutine' }],
  ['Tea Rose', { category: 'cafe' }],
  ['Blue Nile', { cuisine: 'ethiopian' }],
  ['경복궁', { category: 'sight', kind: '역사관광;역사유적지;고궁' }],
  ['샘플시장', { category: 'shopping', nameEn: 'Sample Bazaar' }],
  ['Sample Green', { category: 'park', nameKo: '샘플녹지' }],
  ['Toast', { category: 'shopping' }],
  ['포케', { category: 'park' }],
  ["Tom & Jerry's (강남점) #1", { category: 'cafe' }],
];

const source = createMemorySource(
  PLACES.map(([name, more], index) => placeAt(SEOUL, [index * 60, 0], name, 'restaurant', more)),
);
const search = (keyword) => source.search({ ...SEOUL, radiusKm: 3, keyword });
const namesFor = async (keyword) => (await search(keyword)).map(({ name }) => name);

const RAMEN = ['Ramen Ichi', '하카타라멘', '博多ラーメン', '멘야하나비', 'Hanabi'];
const SUSHI = ['Sushi Go', '바다초밥', '스시하루', '回転寿司まる'];
const PIZZA = ['Pizzeria Roma', '동네피자', "Joe's Pizza"];

describe('keywords find exactly these places', () => {
  const CASES = [
    [['ramen', 'Ramen ', '라멘', 'ラーメン', 'ＲＡＭＥＮ', '라멘'.normalize('NFD')], RAMEN],
    [['국밥', 'gukbap', '순대국'], ['할매순대국밥']],
    [['김밥 천국', 'ㄱㅂㅊㄱ', 'gimbap', 'kimbap'], ['김밥천국']],
    [['sushigo', 'SUSHI  GO'], ['Sushi Go']],
    [['starb'], ['Starbucks']],
    [['poutine'], ['La Banquette']],
    [['pizza', 'pizzas', '피자', 'piz', '피자 맛집'], PIZZA],
    [['초밥', '스시', 'sushi', '寿司'], SUSHI],
    [
      ['돈까스', '돈가스', 'tonkatsu'],
      ['왕돈까스', '경양돈가스'],
    ],
    [['Tacos', 'taco', '타코', 'mexican'], ['Taco Loco']],
    [['pho', 'phở', '쌀국수'], ['Phở Hòa']],
    [['phoe'], ['Phoenix Garden']],
    [['tea'], ['Tea Rose']],
    [['moms touch', 'Mom’s', "MOM'S"], ["Mom's Touch"]],
    [['creme brulee'], ['Crème Brûlée Café']],
    [['gyeongbokgung', 'palace', '궁궐'], ['경복궁']],
    [['ethiopian', '에티오피아', 'african'], ['Blue Nile']],
    [['market', '시장', 'bazaar'], ['샘플시장']],
    [['bookstore', '서점'], ['Polestar Books']],
    [
      ['공원', 'parks'],
      ['Sample Green', '포케'],
    ],
    [['.*', '\\', '%', '🍕'], []],
  ];

  it.each(CASES.flatMap(([keywords, names]) => keywords.map((keyword) => [keyword, names])))(
    '%j',
    async (keyword, names) => {
      expect(await namesFor(keyword)).toEqual(names);
    },
  );
});

it('treats a lone bracket as text', async () => {
  expect(await namesFor('(')).toEqual(["Tom & Jerry's (강남점) #1"]);
});

it('finds every place by each name that the app shows', async () => {
  const places = await search('');
  expect(places).toHaveLength(PLACES.length);
  for (const { name, nameEn, nameKo, romanised } of places) {
    for (const shown of [name, nameEn, nameKo, romanised].filter(Boolean)) {
      expect(await namesFor(shown)).toContain(name);
    }
  }
});

it('gives the same places for a food in either language', async () => {
  for (const { label } of FOODS) {
    expect(await namesFor(label.ko)).toEqual(await namesFor(label.en));
  }
});

it.each(['ra', 'ram', 'rame', '라', '람', '라메'])('keeps ramen on screen at %j', async (typed) => {
  expect(await namesFor(typed)).toEqual(expect.arrayContaining(RAMEN));
});
