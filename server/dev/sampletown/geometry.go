package sampletown

import (
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
)

// Every orb.Point in this package is {metres east, metres north} of the town centre.

const curveStepM = 45

func interpolatePoint(from, to orb.Point, fraction float64) orb.Point {
	return orb.Point{from[0] + (to[0]-from[0])*fraction, from[1] + (to[1]-from[1])*fraction}
}

// buildCurve samples the Catmull-Rom spline through controlPoints, each of which stays a vertex.
func buildCurve(controlPoints orb.LineString) orb.LineString {
	lastIndex := len(controlPoints) - 1
	var curve orb.LineString
	for index := range lastIndex {
		previous, from := controlPoints[max(index-1, 0)], controlPoints[index]
		to, next := controlPoints[index+1], controlPoints[min(index+2, lastIndex)]
		stepCount := math.Ceil(planar.Distance(from, to) / curveStepM)
		for step := 0.0; step < stepCount; step++ {
			t := step / stepCount
			var point orb.Point
			for axis := range point {
				a, b, c, d := previous[axis], from[axis], to[axis], next[axis]
				point[axis] = b + t*(c-a+t*(2*a-5*b+4*c-d+t*(3*(b-c)+d-a)))/2
			}
			curve = append(curve, point)
		}
	}
	return append(curve, controlPoints[lastIndex])
}

func buildClosedCurve(controlPoints orb.LineString) orb.LineString {
	// The middle one of three laps has no corner where it starts.
	laps := buildCurve(slices.Concat(controlPoints, controlPoints, controlPoints, controlPoints[:1]))
	lapLength := len(laps) / 3
	return laps[lapLength : 2*lapLength+1]
}

// buildCircle returns a closed, anticlockwise line.
func buildCircle(center orb.Point, radiusM float64) orb.LineString {
	const vertexCount = 16
	var circle orb.LineString
	for index := range vertexCount {
		sin, cos := math.Sincos(2 * math.Pi * float64(index) / vertexCount)
		circle = append(circle, orb.Point{center[0] + radiusM*cos, center[1] + radiusM*sin})
	}
	return append(circle, circle[0])
}

// getPointAt returns the point offsetM along line and rightM to the right of it.
func getPointAt(line orb.LineString, offsetM, rightM float64) orb.Point {
	index := 0
	for ; index < len(line)-2 && offsetM > planar.Distance(line[index], line[index+1]); index++ {
		offsetM -= planar.Distance(line[index], line[index+1])
	}
	from, to := line[index], line[index+1]
	lengthM := planar.Distance(from, to)
	point := interpolatePoint(from, to, offsetM/lengthM)
	return orb.Point{point[0] + (to[1]-from[1])*rightM/lengthM, point[1] - (to[0]-from[0])*rightM/lengthM}
}

// projectPoint returns the segment of line that is nearest to point, and the point's offset along line.
func projectPoint(line orb.LineString, point orb.Point) (segmentIndex int, offsetM float64) {
	_, segmentIndex = planar.DistanceFromWithIndex(line, point)
	return segmentIndex, planar.Length(line[:segmentIndex+1]) + planar.Distance(line[segmentIndex], point)
}

// sliceLine returns the part of line from startM to endM.
func sliceLine(line orb.LineString, startM, endM float64) orb.LineString {
	part := orb.LineString{getPointAt(line, startM, 0)}
	offsetM := 0.0
	for index := 1; index < len(line); index++ {
		offsetM += planar.Distance(line[index-1], line[index])
		if offsetM > startM+1 && offsetM < endM-1 {
			part = append(part, line[index])
		}
	}
	if endM > offsetM-1 {
		// Other ways join at the last vertex, and interpolation would miss it by a rounding error.
		return append(part, line[len(line)-1])
	}
	return append(part, getPointAt(line, endM, 0))
}

func buildParallel(line orb.LineString, rightM float64) orb.LineString {
	parallel := make(orb.LineString, len(line))
	for index := range line {
		parallel[index] = getPointAt(line, planar.Length(line[:index+1]), rightM)
	}
	return parallel
}

func reverseLine(line orb.LineString) orb.LineString {
	reversed := line.Clone()
	reversed.Reverse()
	return reversed
}

// buildBuffer returns the closed outline of a strip of widthM centred on line.
func buildBuffer(line orb.LineString, widthM float64) orb.LineString {
	outline := append(buildParallel(line, widthM/2), buildParallel(reverseLine(line), widthM/2)...)
	return append(outline, outline[0])
}

// findIntersections returns the points where two lines cross or touch.
func findIntersections(line, other orb.LineString) []orb.Point {
	const tolerance = 1e-6
	var points []orb.Point
	for index := range len(line) - 1 {
		for otherIndex := range len(other) - 1 {
			a, b, c, d := line[index], line[index+1], other[otherIndex], other[otherIndex+1]
			determinant := (b[0]-a[0])*(d[1]-c[1]) - (b[1]-a[1])*(d[0]-c[0])
			if math.Abs(determinant) < tolerance {
				continue
			}
			fraction := ((c[0]-a[0])*(d[1]-c[1]) - (c[1]-a[1])*(d[0]-c[0])) / determinant
			otherFraction := ((c[0]-a[0])*(b[1]-a[1]) - (c[1]-a[1])*(b[0]-a[0])) / determinant
			if min(fraction, otherFraction) > -tolerance && max(fraction, otherFraction) < 1+tolerance {
				points = append(points, interpolatePoint(a, b, fraction))
			}
		}
	}
	return points
}

// findIntersectionOffset returns how far along line it first meets other.
func findIntersectionOffset(line, other orb.LineString) float64 {
	_, offsetM := projectPoint(line, findIntersections(line, other)[0])
	return offsetM
}
