import * as v from 'valibot';
import { DAILY_LIMITS } from '../../constants/choices';
import { STEP_KINDS } from '../../constants/plan';
import { MATCHES_SHOWN } from '../../utils/hobbyMatch';
import { count, localDay } from './fields';

// Ids are plain strings, so a record still opens after its hobby or food has gone.
const match = v.object({ hobbyId: v.string(), matchPct: v.pipe(count, v.maxValue(100)) });
const step = v.object({ kind: v.picklist(STEP_KINDS), id: v.string(), label: v.string() });

export const HOBBY_RECORDS = {
  hobbyResult: {
    shape: v.nullable(
      v.object({
        id: v.string(),
        takenAt: v.string(),
        answers: v.array(count),
        top: v.pipe(v.array(match), v.length(MATCHES_SHOWN)),
      }),
    ),
    initial: null,
  },
  coursePlans: {
    shape: v.array(
      v.object({
        date: localDay,
        index: v.pipe(count, v.minValue(1), v.maxValue(DAILY_LIMITS.course)),
        steps: v.pipe(v.array(step), v.length(STEP_KINDS.length)),
      }),
    ),
    initial: [],
  },
};
