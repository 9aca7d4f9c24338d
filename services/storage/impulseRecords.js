import * as v from 'valibot';
import { INTENSITIES } from '../../constants/choices';
import { count, localDay } from './fields';

// Urges and message ids are plain strings, so that a record outlives changes to the content.
const urge = v.string();
const ids = v.array(v.string());
const intensity = v.picklist(INTENSITIES);

export const IMPULSE_RECORDS = {
  impulseChoice: {
    shape: v.object({ urge: v.nullable(urge), intensity }),
    initial: { urge: null, intensity: 'medium' },
  },
  impulseHistory: {
    shape: v.array(
      v.object({
        urge,
        lastMessageIds: ids,
        rounds: v.record(intensity, v.object({ current: ids, previous: ids })),
      }),
    ),
    initial: [],
  },
  skips: {
    shape: v.array(
      v.object({ urge, total: count, days: v.array(v.object({ date: localDay, count })) }),
    ),
    initial: [],
  },
};
