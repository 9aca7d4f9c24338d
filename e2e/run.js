// `npm run test:e2e`: packs the test places, exports the web build and runs Playwright on it.
import { mkdirSync, writeFileSync } from 'node:fs';
import { BROWSER_PLACES } from '../test/places.js';
import { exportSite, run, WORK_DIR } from './site.js';

const input = `${WORK_DIR}/places.ndjson`;
const pack = `${WORK_DIR}/pack`;
const credit = ['--credit', 'Made up for tests', '--licence', 'None', '--year', '2027'];

mkdirSync(WORK_DIR, { recursive: true });
writeFileSync(input, BROWSER_PLACES.map((place) => JSON.stringify(place)).join('\n'));
run('npm', ['run', '-s', 'places', '--', input, '--out', pack, ...credit]);
exportSite(pack);
run('npx', ['playwright', 'test', ...process.argv.slice(2)]);
