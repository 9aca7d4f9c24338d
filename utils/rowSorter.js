/** A row's height until it has been measured. */
export const ROW_HEIGHT = 60;

// A row held this near the top or foot of the window scrolls the list, by so much a frame at most.
const EDGE = 24;
const MAX_STEP = 14;

const clamp = (value, low, high) => Math.min(Math.max(value, low), high);

/** @typedef {{ tops: Record<string, number>, height: number }} RowLayout */

/**
 * Places the rows of a scrolling list, of any heights, and reorders them under a finger.
 * Rows are placed by their ids alone, so nothing jumps when the list itself is reordered on a drop.
 *
 * @param {string[]} initialIds
 * @param {object} view
 * @param {(layout: RowLayout) => void} view.place
 * @param {(held: { id: string, top: number } | null) => void} view.hold
 * @param {(offset: number) => void} view.scrollTo
 * @param {() => void} view.onPass The held row has taken another's place.
 */
export function createRowSorter(initialIds, view) {
  const heights = new Map();
  const heightOf = (id) => heights.get(id) ?? ROW_HEIGHT;
  let ids = initialIds;
  let windowHeight = Infinity;
  let offset = 0;
  let drag = null;

  const place = () => view.place(stackRows(drag?.ids ?? ids, heightOf));

  function follow() {
    const { id, startTop, startOffset, travel, maxTop } = drag;
    drag.top = clamp(startTop + travel + offset - startOffset, 0, maxTop);
    view.hold({ id, top: drag.top });

    const others = ids.filter((each) => each !== id);
    const { tops } = stackRows(others, heightOf);
    const index = others.filter((each) => tops[each] + heightOf(each) / 2 < drag.top).length;
    if (index === drag.ids.indexOf(id)) return;
    drag.ids = [...others.slice(0, index), id, ...others.slice(index)];
    place();
    view.onPass();
  }

  return {
    setIds(next) {
      ids = next;
      place();
    },

    setRowHeight(id, height) {
      if (height === heightOf(id)) return;
      heights.set(id, height);
      place();
    },

    setWindowHeight(height) {
      windowHeight = height;
    },

    setOffset(next) {
      // During a drag the sorter does the scrolling, and reports of it arrive late.
      if (!drag) offset = next;
    },

    /** Returns false if another finger already holds a row. */
    grab(id) {
      if (drag) return false;
      const { tops, height } = stackRows(ids, heightOf);
      const maxTop = height - heightOf(id);
      drag = { id, ids, startTop: tops[id], startOffset: offset, travel: 0, maxTop };
      follow();
      return true;
    },

    /** @param {number} travel How far down the screen the finger has come. */
    move(id, travel) {
      if (drag?.id !== id) return;
      drag.travel = travel;
      follow();
    },

    /** Call once a frame during a drag: scrolls towards the edge that the row is pushed against. */
    scrollAtEdge() {
      if (!drag) return;
      const height = heightOf(drag.id);
      const topInWindow = drag.startTop - drag.startOffset + drag.travel;
      const push =
        drag.travel < 0
          ? Math.min(0, topInWindow - EDGE)
          : Math.max(0, topInWindow + height + EDGE - windowHeight);
      const maxOffset = Math.max(offset, drag.maxTop + height - windowHeight);
      const next = clamp(offset + clamp(push / 3, -MAX_STEP, MAX_STEP), 0, maxOffset);
      if (next === offset) return;
      offset = next;
      view.scrollTo(offset);
      follow();
    },

    /**
     * Lets go. A drag that the system took away puts the row back.
     * @returns {number | null} The row's new index, or null if this row was not held.
     */
    release(id, isDropped) {
      if (drag?.id !== id) return null;
      if (isDropped) ids = drag.ids;
      drag = null;
      place();
      view.hold(null);
      return ids.indexOf(id);
    },
  };
}

/** @returns {RowLayout} */
export function stackRows(ids, heightOf = () => ROW_HEIGHT) {
  const tops = {};
  let height = 0;
  for (const id of ids) {
    tops[id] = height;
    height += heightOf(id);
  }
  return { tops, height };
}
