import { defaultMapsUrl, mapsLink } from './mapsUrls.js';

const place = { name: "Tom & Jerry's (강남점) #1", lat: 37.5, lng: 127.03 };
const caller = (platform) => ({ platform, appId: 'app.example' });
const fieldsOf = (url) =>
  Object.fromEntries(
    url
      .split('?')[1]
      .split('&')
      .map((field) => field.split('=').map(decodeURIComponent)),
  );

test('Apple Maps gets the position and the whole name', () => {
  const url = defaultMapsUrl(place, 'ios');
  expect(url).toMatch(/^https:\/\/maps\.apple\.com\/\?[\w%=&.,]+$/);
  expect(fieldsOf(url)).toEqual({ ll: '37.5,127.03', q: place.name });
});

test('an Android label comes last, with no bare bracket inside', () => {
  const [, label] = /^geo:0,0\?q=37\.5,127\.03\(([\w%]+)\)$/.exec(defaultMapsUrl(place, 'android'));
  expect(decodeURIComponent(label)).toBe(place.name);
});

test('Naver Map gets the whole name and the app’s id', () => {
  const { url } = mapsLink('naver', place, caller('ios'));
  expect(url).toMatch(/^nmap:\/\/place\?[\w%=&.]+$/);
  expect(fieldsOf(url)).toEqual({
    lat: '37.5',
    lng: '127.03',
    name: place.name,
    appname: 'app.example',
  });
});

test('Naver Map has no link for Paris', () => {
  expect(mapsLink('naver', { name: 'x', lat: 48.85, lng: 2.35 }, caller('ios'))).toBeNull();
});

test('Google Maps is probed by its own scheme, since https always opens', () => {
  expect(mapsLink('google', place, caller('ios'))).toEqual({
    url: 'comgooglemaps://?q=37.5,127.03&center=37.5,127.03',
    probe: 'comgooglemaps://',
  });
  expect(mapsLink('google', place, caller('android'))).toEqual({
    url: 'https://www.google.com/maps/search/?api=1&query=37.5%2C127.03',
    probe: 'google.navigation:q=37.5,127.03',
  });
});

test('a place on the Greenwich meridian gets plain digits', () => {
  expect(defaultMapsUrl({ name: 'x', lat: 51.5, lng: 1e-7 }, 'ios')).toContain('ll=51.5,0&');
});
