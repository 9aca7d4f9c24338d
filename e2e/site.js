import { execFileSync } from 'node:child_process';

/** Two runs on different ports keep out of each other's way. */
export const PORT = Number(process.env.E2E_PORT ?? 4173);
export const ORIGIN = `http://127.0.0.1:${PORT}`;
export const WORK_DIR = `build/e2e-${PORT}`;
export const SITE_DIR = `${WORK_DIR}/site`;

export function run(command, args, env) {
  execFileSync(command, args, { stdio: 'inherit', env: { ...process.env, ...env } });
}

/** Exports the web build into `SITE_DIR`, with the given places pack inside. */
export function exportSite(pack) {
  run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', SITE_DIR], {
    PLACES_PACK: pack,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  });
}
