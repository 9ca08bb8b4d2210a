/** A scale for `staircaseGeometry` paths that spans the full width. `maxCount` maps to `topY`. */
export function createColumnScale({
  width,
  topY,
  baselineY,
  columnCount,
  maxCount,
}) {
  const columnWidth = width / columnCount;
  return {
    columnWidth,
    getX: columnIndex => columnIndex * columnWidth,
    getY: count => baselineY - ((baselineY - topY) * count) / maxCount,
  };
}
