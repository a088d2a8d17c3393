/** The browser's own. Tiles are drawn between frames, and a library's wrapper triples the cost. */
export const PlainPath = 'path';
