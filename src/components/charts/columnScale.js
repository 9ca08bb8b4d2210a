/** A scale for `staircaseGeometry` paths whose columns span `width` from `leftX`. `maxCount` maps to `topY`. */
export function createColumnScale({
  leftX = 0,
  width,
  topY,
  baselineY,
  columnCount,
  maxCount,
}) {
  const columnWidth = width / columnCount;
  return {
    columnWidth,
    getX: columnIndex => leftX + columnIndex * columnWidth,
    getY: count => baselineY - ((baselineY - topY) * count) / maxCount,
  };
}
