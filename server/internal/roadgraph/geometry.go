package roadgraph

import (
	"math"
	"slices"

	"github.com/paulmach/orb"
)

const metersPerDegree = orb.EarthRadius * math.Pi / 180

// GetGeometry returns the vertices of a segment, from its From junction to its To junction.
func (graph *Graph) GetGeometry(segment SegmentID) orb.LineString {
	return graph.Points[graph.Segments[segment].FirstPoint:graph.Segments[segment].EndPoint]
}

// ConvertFraction turns a fraction of edge into the same point's fraction of its segment, or the reverse.
func (graph *Graph) ConvertFraction(edge EdgeID, fraction float64) float64 {
	if graph.Edges[edge].IsReversed {
		return 1 - fraction
	}
	return fraction
}

// GetPointAt returns the point that lies fraction of the way along edge.
func (graph *Graph) GetPointAt(edge EdgeID, fraction float64) orb.Point {
	point, _ := interpolateLine(graph.GetGeometry(graph.Edges[edge].Segment), graph.ConvertFraction(edge, fraction))
	return point
}

// AppendGeometry appends the vertices of edge from startFraction to endFraction, both ends included.
func (graph *Graph) AppendGeometry(line orb.LineString, edge EdgeID, startFraction, endFraction float64) orb.LineString {
	geometry := graph.GetGeometry(graph.Edges[edge].Segment)
	if !graph.Edges[edge].IsReversed {
		return appendSubline(line, geometry, startFraction, endFraction)
	}
	previousLength := len(line)
	line = appendSubline(line, geometry, 1-endFraction, 1-startFraction)
	slices.Reverse(line[previousLength:])
	return line
}

func appendSubline(line, source orb.LineString, startFraction, endFraction float64) orb.LineString {
	start, startIndex := interpolateLine(source, startFraction)
	end, endIndex := interpolateLine(source, endFraction)
	line = append(line, start)
	line = append(line, source[startIndex:endIndex]...)
	return append(line, end)
}

// interpolateLine returns the point at fraction of line's length and the index of the next vertex.
func interpolateLine(line orb.LineString, fraction float64) (orb.Point, int) {
	lastIndex := len(line) - 1
	if fraction <= 0 {
		return line[0], 1
	}
	if fraction < 1 {
		projection := newLocalProjection(line[0])
		remainingM := fraction * projection.getLengthM(line)
		for index := 1; index <= lastIndex; index++ {
			stepM := projection.getDistanceM(line[index-1], line[index])
			if remainingM < stepM {
				return interpolatePoints(line[index-1], line[index], remainingM/stepM), index
			}
			remainingM -= stepM
		}
	}
	return line[lastIndex], lastIndex
}

func interpolatePoints(from, to orb.Point, fraction float64) orb.Point {
	return orb.Point{from[0] + (to[0]-from[0])*fraction, from[1] + (to[1]-from[1])*fraction}
}

// localProjection is an equirectangular projection to metres, accurate within a few kilometres of
// its centre. It needs one cosine per projection instead of one per distance.
type localProjection struct {
	metersPerDegreeLng float64
}

func newLocalProjection(center orb.Point) localProjection {
	return localProjection{metersPerDegree * math.Cos(center.Lat()*math.Pi/180)}
}

func (projection localProjection) getOffsetM(from, to orb.Point) (eastM, northM float64) {
	return (to[0] - from[0]) * projection.metersPerDegreeLng, (to[1] - from[1]) * metersPerDegree
}

func (projection localProjection) getDistanceM(from, to orb.Point) float64 {
	eastM, northM := projection.getOffsetM(from, to)
	return math.Sqrt(eastM*eastM + northM*northM)
}

func (projection localProjection) getLengthM(line orb.LineString) float64 {
	lengthM := 0.0
	for index := 1; index < len(line); index++ {
		lengthM += projection.getDistanceM(line[index-1], line[index])
	}
	return lengthM
}

// findNearestOnLine returns the distance from point to line, and the fraction of line's length at
// which the nearest point lies.
func (projection localProjection) findNearestOnLine(line orb.LineString, point orb.Point) (distanceM, fraction float64) {
	distanceM = projection.getDistanceM(line[0], point)
	var lengthM, nearestOffsetM float64
	for index := 1; index < len(line); index++ {
		from, to := line[index-1], line[index]
		stepM := projection.getDistanceM(from, to)
		if stepM == 0 {
			continue
		}
		stepEastM, stepNorthM := projection.getOffsetM(from, to)
		pointEastM, pointNorthM := projection.getOffsetM(from, point)
		alongM := min(max((stepEastM*pointEastM+stepNorthM*pointNorthM)/stepM, 0), stepM)
		if stepDistanceM := projection.getDistanceM(interpolatePoints(from, to, alongM/stepM), point); stepDistanceM < distanceM {
			distanceM, nearestOffsetM = stepDistanceM, lengthM+alongM
		}
		lengthM += stepM
	}
	if lengthM == 0 {
		return distanceM, 0
	}
	return distanceM, nearestOffsetM / lengthM
}
