// react-native-maps cannot be imported in a browser, where the radar takes its place.
export { default } from './Radar';
