import { readFileSync } from 'node:fs';

/** Read from the disk, since Node cannot import JSON the way that the app does. */
export const messagesOf = (urge) =>
  JSON.parse(readFileSync(`constants/impulse/${urge}.json`, 'utf8'));

/** The stored records with which "Check me" has only this message left to show. */
export function aboutToDraw({ id, urge, intensity }) {
  const current = messagesOf(urge)
    .filter((other) => other.intensity === intensity && other.id !== id)
    .map((other) => other.id);
  return {
    impulseChoice: { urge, intensity },
    impulseHistory: [
      {
        urge,
        lastMessageIds: current.slice(-5),
        rounds: { [intensity]: { current, previous: [] } },
      },
    ],
  };
}
