// The rules of Places, checked against a plain scan of the fixture.
import assert from 'node:assert/strict';
import { distanceM } from '../../utils/geo';
import { device } from '../device';
import { checkedIn, controlNamed, shows } from './view';
import { CITIES, FIXES, PLACES } from './world';

const KM_PER = { km: 1, mi: 1 / 0.621371 };
const DEBOUNCE_MS = 500;
const DRAWING_MS = 50;
const PUBLIC_NUMBERS = new Set(PLACES.flatMap(({ lat, lng }) => [lat, lng]));

const scoreOf = ({ rating = 0, ratingCount = 0, km }) =>
  rating * Math.log10(ratingCount + 1) - km * 0.3;

function expectedRows(centre, radiusKm, categories, sort) {
  return PLACES.map((place) => ({ ...place, km: distanceM(centre, place) / 1000 }))
    .filter(({ km, category }) => km <= radiusKm && categories.includes(category))
    .sort((a, b) => (sort === 'suggested' && scoreOf(b) - scoreOf(a)) || a.km - b.km);
}

function rowsAreRight(world, move) {
  const { page } = world.view;
  const { cityId, unit, radiusKm } = world.app.store.get('settings');
  if (move.name.includes('crement') || radiusKm !== world.slid?.radiusKm) {
    world.slid = { radiusKm, at: performance.now() };
  }
  const search = page.name === 'Places' && controlNamed(page, 'places.search');
  if (!search) return;
  const hasBanner = shows(page, 'places.offline') || shows(page, 'places.offlineSaved');
  assert(device.isConnected || hasBanner, 'Offline without a banner');

  // The last rows stay up while the next search is awaited.
  const drawnBy = Math.max(world.slid.at + DEBOUNCE_MS, world.answeredAt ?? 0) + DRAWING_MS;
  if (world.searchesUnderWay > 0 || performance.now() < drawnBy) return;
  const rows = page.controls.filter(({ row }) => row !== undefined).sort((a, b) => a.row - b.row);
  const centre = CITIES.find(({ id }) => id === cityId) ?? world.fix;
  if (shows(page, 'places.searching')) {
    assert(performance.now() < world.locatingUntil, 'Still searching, with nothing to wait for');
    return;
  }
  if (shows(page, 'empty.failed.title')) return;
  const [sort] = checkedIn(page, 'places.sort.');
  const expected = expectedRows(centre, radiusKm, checkedIn(page, 'category.'), sort);

  const ranks = rows.map(({ label }) => {
    const rank = expected.findIndex(({ name }) => label.split(', ').includes(name));
    assert(rank >= 0, `"${label}" is outside the radius or the categories`);
    const [, shown] = new RegExp(`, <?([\\d.]+) ${unit}`).exec(label);
    const error = Math.abs(shown - expected[rank].km / KM_PER[unit]);
    assert(error <= (label.includes('<') ? 0.1 : 0.051), `"${label}" has the wrong distance`);
    return rank;
  });
  assert(
    ranks.every((rank, index) => index === 0 || rank > ranks[index - 1]),
    `The rows are out of order: ${ranks}`,
  );

  const isPartial = search.node.props.value !== '' || shows(page, 'places.offlineSaved');
  if (isPartial || shows(page, 'empty.noChips.title')) return;
  const radius = `${Number((radiusKm / KM_PER[unit]).toFixed(1))} ${unit}`;
  const total = world.t('places.total', { count: expected.length, radius });
  assert(page.texts.includes(total), `The total is not "${total}"`);
  assert.equal(ranks.at(-1) ?? -1, ranks.length - 1, 'A row is missing');
  const isList = checkedIn(page, 'places.view.')[0] === 'list';
  assert.equal(rows.length > 0, isList && expected.length > 0, 'The list is missing');
}

function denialStopsSearches({ view: { page }, app, calls }, _move, before) {
  const isDenied = device.permission === 'denied' && device.hasLocationServices;
  if (page.name !== 'Places' || !isDenied || app.store.get('settings').cityId) return;
  assert(controlNamed(page, 'location.openSettings'), 'Denied without a way to the settings');
  if (!shows(before.page, 'location.denied.title')) return;
  assert(!calls.some(({ method }) => method === 'area'), 'A search without permission');
}

function locationStaysPrivate({ disk }) {
  const nearFix = (number) =>
    FIXES.some(({ lat, lng }) => [lat, lng].some((degrees) => Math.abs(number - degrees) < 0.0001));
  for (const text of [...disk.items.values(), ...device.openedUrls.splice(0)]) {
    const fine = (text.match(/-?\d+\.\d{4,}/g) ?? []).map(Number);
    const leak = fine.find((number) => !PUBLIC_NUMBERS.has(number) && nearFix(number));
    assert.equal(leak, undefined, `The fix leaked into ${text.slice(0, 200)}`);
    if (!text.includes('"distanceM"')) continue;

    // Distances from the exact fix would give it away just as well.
    const { key, places } = JSON.parse(text).data;
    const centre = JSON.parse(key);
    const isFromCentre = (place) => Math.abs(distanceM(centre, place) - place.distanceM) < 0.5;
    assert(places.every(isFromCentre), 'Stored distances are not from the rounded centre');
  }
}

export const PLACE_RULES = [rowsAreRight, denialStopsSearches, locationStaysPrivate];
