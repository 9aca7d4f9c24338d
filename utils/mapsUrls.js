/** @typedef {{ name: string, lat: number, lng: number }} Destination */

// Brackets would end an Android label early, and `encodeURIComponent` leaves them alone.
const escape = (text) =>
  encodeURIComponent(text).replace(
    /[!'()*]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`,
  );

// Plain digits even beside the equator or Greenwich, where a number would print as 1e-7.
const degrees = (value) => String(Number(value.toFixed(6)));
const pair = ({ lat, lng }) => `${degrees(lat)},${degrees(lng)}`;

const isOnNaverMap = ({ lat, lng }) => lat >= 31.43 && lat <= 44.35 && lng >= 122.37 && lng <= 132;

/**
 * @param {Destination} place
 * @param {'ios'|'android'|'web'} platform
 */
export function defaultMapsUrl(place, platform) {
  return platform === 'android'
    ? `geo:0,0?q=${pair(place)}(${escape(place.name)})`
    : `https://maps.apple.com/?ll=${pair(place)}&q=${escape(place.name)}`;
}

/**
 * How to open a place in Google Maps or Naver Map, or null where that app has no map.
 * An https URL can always be opened, so `probe` is what tells whether the app is installed.
 * @param {'google'|'naver'} app
 * @param {Destination} place
 * @param {{ platform: 'ios'|'android'|'web', appId: string }} caller
 * @returns {{ url: string, probe: string } | null}
 */
export function mapsLink(app, place, { platform, appId }) {
  const at = pair(place);
  if (app === 'naver') {
    if (!isOnNaverMap(place)) return null;
    const spot = `lat=${degrees(place.lat)}&lng=${degrees(place.lng)}`;
    const url = `nmap://place?${spot}&name=${escape(place.name)}&appname=${escape(appId)}`;
    return { url, probe: url };
  }
  if (platform === 'ios') {
    return { url: `comgooglemaps://?q=${at}&center=${at}`, probe: 'comgooglemaps://' };
  }
  const url = `https://www.google.com/maps/search/?api=1&query=${escape(at)}`;
  return { url, probe: platform === 'android' ? `google.navigation:q=${at}` : url };
}
