/** A fault in the arguments or the input files, whose message tells the publisher what to do. */
export class ImportError extends Error {}

/** @param {string} evidence What shows that the file stops early. */
export const truncated = (evidence) =>
  new ImportError(`the file is truncated: ${evidence}. Download or export it again.`);

/** Why a row is left out, as the closing counts word it. */
export const SKIP = {
  noName: 'no name',
  brokenName: 'name has characters of another encoding',
  longName: 'name is over 200 characters',
  noCategory: 'no category',
  otherCategory: 'not one of the six categories',
  noCoordinates: 'no coordinates',
  badCoordinates: 'coordinates are not numbers',
  outOfRange: 'coordinates are out of range',
  swapped: 'latitude and longitude are swapped',
  projected: 'coordinates are projected, not degrees',
  noOutline: 'outline is not in the file',
  disused: 'disused or closed',
  private: 'private',
  notJson: 'not a JSON object',
  extraCells: 'more cells than the header (an unquoted separator)',
};
