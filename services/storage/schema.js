import * as v from 'valibot';
import { CATEGORIES } from '../../constants/categories';
import { DAILY_LIMITS, LANGUAGE_SETTINGS, MAPS_APPS, UNITS } from '../../constants/choices';
import { clampRadius, DEFAULT_RADIUS_KM } from '../../utils/radius';
import { SORTS } from '../../utils/ranking';
import { count, localDay } from './fields';
import { HOBBY_RECORDS } from './hobbyRecords';
import { IMPULSE_RECORDS } from './impulseRecords';
import { ROULETTE_RECORDS } from './rouletteRecords';

/** Raise this, and add a migration, whenever a released record changes shape. */
export const STORAGE_VERSION = 1;

/**
 * One stored value: the shape that it must have, and what it is before the user changes it.
 * @typedef {{ shape: import('valibot').GenericSchema, initial: unknown }} StoredRecord
 */

const category = v.picklist(CATEGORIES);
const feature = v.picklist(Object.keys(DAILY_LIMITS));

/** @type {Record<string, StoredRecord>} */
export const RECORDS = {
  settings: {
    shape: v.object({
      language: v.picklist(LANGUAGE_SETTINGS),
      unit: v.picklist(UNITS),
      mapsApp: v.picklist(MAPS_APPS),
      radiusKm: v.pipe(v.number(), v.transform(clampRadius)),
      sort: v.picklist(SORTS),
      categories: v.array(category),
      cityId: v.nullable(v.string()),
    }),
    initial: {
      language: 'system',
      unit: 'km',
      mapsApp: 'default',
      radiusKm: DEFAULT_RADIUS_KM,
      sort: 'distance',
      categories: CATEGORIES,
      cityId: null,
    },
  },
  usage: {
    shape: v.array(v.object({ feature, date: localDay, used: count, bonus: count })),
    initial: [],
  },
  purchase: {
    shape: v.object({
      entitlement: v.nullable(
        v.object({
          isSupporter: v.boolean(),
          productId: v.string(),
          transactionId: v.string(),
          purchasedAt: v.string(),
          source: v.picklist(['purchase', 'restore', 'offer']),
        }),
      ),
      isPending: v.boolean(),
    }),
    initial: { entitlement: null, isPending: false },
  },
  searchesSinceAd: { shape: count, initial: 0 },
  lastSearch: {
    shape: v.nullable(
      v.object({
        key: v.string(),
        places: v.array(
          v.object({
            id: v.string(),
            name: v.string(),
            category,
            lat: v.number(),
            lng: v.number(),
            distanceM: v.number(),
            source: v.string(),
            fetchedAt: v.string(),
            rating: v.optional(v.number()),
            ratingCount: v.optional(v.number()),
            nameEn: v.optional(v.string()),
            nameKo: v.optional(v.string()),
            romanised: v.optional(v.string()),
            label: v.optional(v.string()),
            notable: v.optional(v.boolean()),
          }),
        ),
      }),
    ),
    initial: null,
  },
  ...IMPULSE_RECORDS,
  ...ROULETTE_RECORDS,
  ...HOBBY_RECORDS,
};
