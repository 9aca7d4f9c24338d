import AsyncStorage from '@react-native-async-storage/async-storage';
import { manifest, tiles } from 'places-pack';
import { createLocalAds } from './ads';
import { createLocalBilling } from './billing';
import { createPlacesSource } from './places/placesSource';
import { readAsset } from './places/readAsset';
import { createQueryClient } from './queryClient';
import { createStore } from './storage/store';

/** The services that the running app is given. Tests hand `App` stand-ins of the same shape. */
export const createServices = () => ({
  store: createStore(AsyncStorage),
  queryClient: createQueryClient(),
  places: createPlacesSource({ manifest, readTile: (name) => readAsset(tiles[name]()) }),
  ads: createLocalAds(),
  billing: createLocalBilling(AsyncStorage),
});
