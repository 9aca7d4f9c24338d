import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { placeAt, SEOUL } from '../test/places.js';
import { createPacker } from './pack/packer.js';

let dir;
beforeEach(() => {
  dir = mkdtempSync(join(tmpdir(), 'food-coverage-'));
});
afterEach(() => rmSync(dir, { recursive: true }));

async function coverageOf(cities) {
  const packer = createPacker();
  packer.add(placeAt(SEOUL, [100, 0], '하카타라멘', 'restaurant'));
  packer.add(placeAt(SEOUL, [200, 0], 'Ramen Café', 'cafe'));
  packer.add(placeAt(SEOUL, [4000, 0], 'Far Ramen', 'restaurant'));
  await packer.write(dir, { cities });
  const args = ['scripts/food-coverage.js', '--pack', dir];
  return spawnSync(process.execPath, args, { encoding: 'utf8' });
}

it('counts the restaurants within 3 km for each built-in food', async () => {
  const { stdout } = await coverageOf([{ id: 'seoul', name: { en: 'Seoul' }, ...SEOUL }]);
  expect(stdout).toContain('| Food | Seoul |');
  expect(stdout).toContain('| Ramen (라멘) | 1 |');
  expect(stdout).toContain('| Pizza (피자) | 0 |');
});

it('fails when the pack covers none of the cities', async () => {
  const { status, stderr } = await coverageOf([]);
  expect(status).toBe(1);
  expect(stderr).toMatch(/covers none of/);
});
