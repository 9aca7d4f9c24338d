// Reads what is on the screen, and which controls a finger could reach.
import { screen } from '@testing-library/react-native';
import { STRINGS } from '../../constants/locales';

const flatten = (strings, path = []) =>
  typeof strings === 'string'
    ? [[strings, path.join('.')]]
    : Object.entries(strings).flatMap(([key, value]) => flatten(value, [...path, key]));
// Where two keys have the same words, the first stands for both.
const KEYS = new Map(
  Object.values(STRINGS)
    .flatMap((strings) => flatten(strings))
    .reverse(),
);

/** The translation key of a fixed string in either language, so one walk serves both. */
const keyOf = (words) => KEYS.get(words?.replace(/ · \$[\d.]+$/, ''));

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
const newLayer = (name) => ({ name, texts: [], controls: [] });

function controlOf(node, row) {
  const { props, type } = node;
  const role = type === 'TextInput' ? 'field' : (props.role ?? props.accessibilityRole);
  if (!props.onClick && role !== 'field' && role !== 'adjustable') return null;
  const label = props['aria-label'] ?? props.accessibilityLabel ?? textOf(node);
  const { checked, disabled } = props.accessibilityState ?? {};
  return { node, role, label, key: keyOf(label), checked, disabled, row };
}

/**
 * @returns {{ page: Layer, modals: Layer[], top: Layer }} `page` is the stack's front screen.
 * @typedef {{ name: string, texts: string[], controls: object[] }} Layer
 */
export function readView() {
  const page = newLayer('Trouble');
  const modals = [];

  // `layer` is null beneath anything hidden. A list recycles its rows, so `row` carries the order.
  function visit(node, layer, row) {
    if (typeof node === 'string') return;
    const { props, type } = node;
    if (type === 'Modal') {
      layer = { ...newLayer(keyOf(props['aria-label'])), node, isStray: !layer };
      modals.push(layer);
    }
    if (props['aria-hidden']) layer = null;
    if (props.item?.distanceM !== undefined) row = props.index;
    if (layer && typeof type === 'string') {
      if (props.screenId)
        Object.assign(page, { id: props.screenId, name: /\w+/.exec(props.screenId)[0] });
      if (type === 'Text') layer.texts.push(textOf(node));
      if (['img', 'progressbar'].includes(props.role)) layer.texts.push(props['aria-label']);
      const control = controlOf(node, row);
      if (control) layer.controls.push(control);
    }
    for (const child of node.children) visit(child, layer, row);
  }

  visit(screen.UNSAFE_root, page);
  return { page, modals, top: modals.at(-1) ?? page };
}

export const shows = (layer, key) => layer.texts.some((text) => keyOf(text) === key);

export const controlNamed = (layer, key) => layer.controls.find((control) => control.key === key);

/** The last parts of the keys, such as "gaming", of the checked controls under a prefix. */
export const checkedIn = (layer, prefix) =>
  layer.controls
    .filter(({ key, checked }) => checked && key?.startsWith(prefix))
    .map(({ key }) => key.slice(prefix.length));
