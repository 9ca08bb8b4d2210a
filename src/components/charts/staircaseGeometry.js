import { createColumnScale } from './columnScale';

const MARGIN = { top: 16, right: 6, bottom: 24, left: 28 };
const BAR_WIDTH_RATIO = 0.7;
const MAX_BAR_WIDTH = 22;
const OVER_MARK_SIZE = 4;

/** Maps day indexes and stick counts to chart coordinates. Each day owns one column. */
export function createStaircaseScale({ width, height, dayCount, maxCount }) {
  const scale = createColumnScale({
    leftX: MARGIN.left,
    width: width - MARGIN.left - MARGIN.right,
    topY: MARGIN.top,
    baselineY: height - MARGIN.bottom,
    columnCount: dayCount,
    maxCount,
  });
  return {
    ...scale,
    getDayIndex: x =>
      Math.min(
        dayCount - 1,
        Math.max(0, Math.floor((x - MARGIN.left) / scale.columnWidth)),
      ),
  };
}

export function listAxisCounts(maxCount) {
  return [...new Set([0, Math.round(maxCount / 2), maxCount])];
}

export function createStepPath(ceilings, { getX, getY }) {
  const steps = ceilings.map((ceiling, index) =>
    ceiling === ceilings[index - 1] ? '' : `H${getX(index)}V${getY(ceiling)}`,
  );
  return `M${getX(0)} ${getY(ceilings[0])}${steps.join('')}H${getX(ceilings.length)}`;
}

/** All bars form one path, so 180 days cost one native view. */
export function createBarsPath(bars, { getX, getY, columnWidth }) {
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);
  return bars
    .map(({ dayIndex, stickCount }) => {
      const top = getY(stickCount);
      const radius = Math.min(3, barWidth / 2, getY(0) - top);
      const left = getX(dayIndex + 0.5) - barWidth / 2;
      return `M${left} ${getY(0)}V${top + radius}q0 ${-radius} ${radius} ${-radius}h${barWidth - 2 * radius}q${radius} 0 ${radius} ${radius}V${getY(0)}Z`;
    })
    .join('');
}

/** A triangle above each bar. */
export function createOverMarksPath(bars, { getX, getY }) {
  const size = OVER_MARK_SIZE;
  return bars
    .map(
      ({ dayIndex, stickCount }) =>
        `M${getX(dayIndex + 0.5) - size} ${getY(stickCount) - 3}h${2 * size}l${-size} ${-1.5 * size}Z`,
    )
    .join('');
}
