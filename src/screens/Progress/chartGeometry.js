export const CHART_HEIGHT = 140;
export const CHART_RATINGS = [5, 4, 3, 2, 1];

// Leaves room for a marker on the outermost points.
const INSET = 12;

export function getRatingY(rating) {
  const rowHeight = (CHART_HEIGHT - 2 * INSET) / (CHART_RATINGS.length - 1);
  return INSET + CHART_RATINGS.indexOf(rating) * rowHeight;
}

/** Spaces ratings evenly across width. A missing rating keeps its column and has no point. */
export function plotRatings(ratings, width) {
  const columnWidth = (width - 2 * INSET) / (ratings.length - 1);
  const getX = index => (ratings.length > 1 ? INSET + index * columnWidth : width / 2);
  return ratings.flatMap((rating, index) =>
    rating ? [{ index, x: getX(index), y: getRatingY(rating) }] : [],
  );
}

/** Joins points of adjacent columns. Tangents are horizontal, so a curve never overshoots a rating. */
export function buildCurvePath(points) {
  const segments = points.map(({ index, x, y }, pointIndex) => {
    const previous = points[pointIndex - 1];
    if (previous?.index !== index - 1) {
      return `M${x},${y}`;
    }
    const middleX = (previous.x + x) / 2;
    return `C${middleX},${previous.y} ${middleX},${y} ${x},${y}`;
  });
  return segments.join('');
}

/** Closes the curve through points, which has no gaps, along the bottom of the chart. */
export function buildAreaPath(points) {
  return `${buildCurvePath(points)}V${CHART_HEIGHT}H${points[0].x}Z`;
}
