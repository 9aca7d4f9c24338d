import { hasGoogleMap } from '../../services/mapsApps';
import GoogleMap from './GoogleMap';
import Radar from './Radar';

const ALONE = 320;
const ABOVE_LIST = 210;

/** The radar by itself or, for "Find nearby", a map above the list. */
export default function Picture({ isAboveList, ...picture }) {
  if (!isAboveList) return <Radar maxSize={ALONE} {...picture} />;
  const MapOrRadar = hasGoogleMap() ? GoogleMap : Radar;
  return <MapOrRadar maxSize={ABOVE_LIST} {...picture} />;
}
