import { classifyPlace } from './classify.js';

const classify = (name, more) => classifyPlace({ names: [name], category: 'restaurant', ...more });

describe('foods in names', () => {
  it.each([
    ['할매순대국밥', 'gukbap'],
    ['Pho88', 'pho'],
    ['BHC치킨', 'chicken'],
    ['SushiGo', 'sushi'],
    ['Sample Curries', 'curry'],
    ['샘플집 (만두)', 'dumplings'],
    ['샘플 회', 'sashimi'],
    ['샘플 곱창전문점', 'gopchang'],
    ["McDonald's", 'burger'],
    ["Wendy's #12", 'burger'],
    ['BBQ 시청점', 'chicken'],
    ['Sample BBQ', 'barbecue'],
  ])('%s is %s', (name, id) => {
    expect(classify(name)).toMatchObject({ label: id, tags: expect.arrayContaining([id]) });
  });

  it.each([
    ['inside a Latin word', 'Sacramento Grill', 'ramen'],
    ['inside an accented word', 'Téarepa', 'tea'],
    ['across a space', '커피 자판기', 'pizza'],
    ['across two words run together', '커피자판기', 'pizza'],
    ['inside another food', '샘플베이커리', 'curry'],
    ['overlapping another food', '샘플에스프레소바', 'soba'],
    ['inside a longer dish', '춘천닭갈비', 'galbi'],
    ['inside a longer dish', '샘플타코야키', 'tacos'],
    ['in the name of a branch', '맥도날드 곱창골목점', 'gopchang'],
    ['as one syllable of a word', '샘플상회', 'sashimi'],
    ['in an ordinary word', '제일식당', 'japanese'],
    ['in a set phrase', 'French Fries Corner', 'french'],
    ['in a chain named for something else', 'BBQ 시청점', 'barbecue'],
    ['in a name that only starts like a chain', 'Costa Brava', 'coffee'],
  ])('no hit %s: %s is not %s', (_kind, name, id) => {
    expect(classify(name).tags).not.toContain(id);
  });

  it('implies a cuisine only where the dish proves it', () => {
    expect(classify('하카타라멘').tags).toContain('japanese');
    expect(classify('샘플라면').tags).toContain('ramen');
    expect(classify('샘플 라면').tags).not.toContain('japanese');
    expect(classify('Sample Pizza').tags).not.toContain('italian');
  });

  it('adds up what the source and the name each say', () => {
    expect(classify('Sample BBQ', { cuisine: 'korean' }).tags).toContain('korean_bbq');
  });

  it('reads every name of a place', () => {
    const names = ['샘플집', 'Sample Dumplings'];
    expect(classifyPlace({ names, category: 'restaurant' }).label).toBe('dumplings');
  });

  it('gives foods to other categories only when the food is the whole name', () => {
    const shop = { category: 'shopping' };
    expect(classify('Ramen Bowl Shop', shop).tags).toEqual(['shopping']);
    expect(classify('Toast', shop)).toMatchObject({ tags: ['shopping', 'toast'], label: null });
  });

  it('lets coffee find a café unless it sells something else', () => {
    const cafe = { category: 'cafe' };
    expect(classify('Sample', cafe)).toMatchObject({ tags: ['cafe', 'coffee'], label: null });
    expect(classify('Sample Gelato', cafe).tags).not.toContain('coffee');
  });
});

describe('labels', () => {
  it.each([
    ['nothing known', 'Sample', { kind: 'amenity=restaurant' }, null],
    ['the finest stated value', 'Sample', { cuisine: 'japanese;ramen' }, 'ramen'],
    ['the source over the name', 'Sample Pizza', { cuisine: 'turkish' }, 'turkish'],
    ['a name that refines the source', '할매국밥', { cuisine: 'korean' }, 'gukbap'],
    ['a name over a broad kind', 'Sample Kebab', { kind: 'amenity=fast_food' }, 'kebab'],
    ['a broad kind over nothing', 'Sample', { kind: 'amenity=fast_food' }, 'fast_food'],
    ['a cuisine written as a phrase', 'Sample', { cuisine: 'Curry Rice' }, 'curry'],
    ['no guess among alternatives', '샘플', { kind: '파스타/스테이크' }, null],
    [
      'the alternative that the name picks',
      '샘플샐러드',
      { kind: '토스트/샌드위치/샐러드', cuisine: 'sandwich' },
      'salad',
    ],
  ])('takes %s', (_case, name, values, label) => {
    expect(classify(name, values).label).toBe(label);
  });

  it.each([
    ['sight', 'Sample Palace', 'tourism=attraction', 'palace'],
    ['sight', 'Palace of Samples', 'tourism=attraction', 'palace'],
    ['sight', 'Palace Theatre', 'tourism=attraction', 'attraction'],
    ['sight', 'Chiesa di San Campione', 'amenity=place_of_worship', 'church'],
    ['sight', '샘플폭포(부산)', '관광지', 'waterfall'],
    ['sight', '샘플', '자연관광;자연경관(산);계곡', 'valley'],
    ['park', 'Sample Beach Park', 'leisure=park|garden', null],
    ['park', '샘플', '어린이공원', 'playground'],
    ['museum', 'Sample', 'modern_art_museum', 'art_museum'],
    ['shopping', '샘플시장', '쇼핑', 'market'],
    ['shopping', '샘플안경 샘플시장점', '쇼핑', null],
    ['shopping', 'Sample', 'shop=tea', 'tea_shop'],
    ['restaurant', 'Sample Palace', 'amenity=restaurant', null],
  ])('%s "%s" (%s) is %s', (category, name, kind, label) => {
    expect(classify(name, { category, kind }).label).toBe(label);
  });
});

describe('values that the tables lack', () => {
  it.each([
    [{ cuisine: 'ramen;poutine' }, ['poutine']],
    [{ kind: 'amenity=biergarten' }, ['biergarten']],
    [{ kind: 'Other' }, []],
    [{ kind: 'Restaurant/Cafe/Canteen' }, []],
    [{}, []],
  ])('%j leaves %j to be searched as text', (values, unlisted) => {
    expect(classify('Sample', values).unlisted).toEqual(unlisted);
  });
});
