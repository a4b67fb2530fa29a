package sampletown

import (
	"image"
	"math/rand/v2"

	"github.com/paulmach/orb"
)

const (
	// gridJitter is how far a street may lie from its even spacing, in blocks.
	gridJitter = 0.2
	// shortStreetRatio is the share of streets that stop one block before a bounding road.
	shortStreetRatio = 0.6
	verticesPerBlock = 3
	parkInset        = 0.015
)

// patch maps the unit square, x eastward and y northward, onto the area between four roads.
type patch func(x, y float64) orb.Point

func (t *town) addDistricts() {
	random := rand.New(rand.NewPCG(9, 14))
	for _, district := range districts {
		t.addDistrict(district, random)
	}
}

func (t *town) addDistrict(d district, random *rand.Rand) {
	getPoint := t.buildPatch(d)
	getTransposedPoint := func(y, x float64) orb.Point { return getPoint(x, y) }
	xs, ys := buildGridLines(len(d.columnNames), random), buildGridLines(len(d.rowNames), random)
	park := d.parkBlocks
	transposedPark := image.Rect(park.Min.Y, park.Min.X, park.Max.Y, park.Max.X)

	tags := tagMap{"highway": "residential", "maxspeed": "25 mph"}
	if d.isLit {
		tags["lit"] = "yes"
	}
	for index, name := range d.rowNames {
		t.addRoad(name, buildStreet(getPoint, selectExtent(xs, index+1, park, random), ys[index+1]), tags)
	}
	for index, name := range d.columnNames {
		t.addRoad(name, buildStreet(getTransposedPoint, selectExtent(ys, index+1, transposedPark, random), xs[index+1]), tags)
	}
	if d.parkName != "" {
		parkXs := []float64{xs[park.Min.X] + parkInset, xs[park.Max.X] - parkInset}
		outline := append(
			buildStreet(getPoint, parkXs, ys[park.Min.Y]+parkInset),
			reverseLine(buildStreet(getPoint, parkXs, ys[park.Max.Y]-parkInset))...,
		)
		t.addWay(append(outline, outline[0]), tagMap{"leisure": "park", "name": d.parkName})
	}
}

// buildPatch returns the Coons patch of the district's four roads.
func (t *town) buildPatch(d district) patch {
	south, north := t.buildSide(d.south, d.west, d.east), t.buildSide(d.north, d.west, d.east)
	west, east := t.buildSide(d.west, d.south, d.north), t.buildSide(d.east, d.south, d.north)
	return func(x, y float64) orb.Point {
		vertical, horizontal := interpolatePoint(south(x), north(x), y), interpolatePoint(west(y), east(y), x)
		bilinear := interpolatePoint(interpolatePoint(south(0), south(1), x), interpolatePoint(north(0), north(1), x), y)
		return orb.Point{vertical[0] + horizontal[0] - bilinear[0], vertical[1] + horizontal[1] - bilinear[1]}
	}
}

// buildSide parameterises a road from 0, where it meets startName, to 1, where it meets endName.
func (t *town) buildSide(name, startName, endName string) func(fraction float64) orb.Point {
	line := t.roadLines[name]
	startM, endM := findIntersectionOffset(line, t.roadLines[startName]), findIntersectionOffset(line, t.roadLines[endName])
	return func(fraction float64) orb.Point { return getPointAt(line, startM+(endM-startM)*fraction, 0) }
}

// buildGridLines returns 0, the unevenly spaced positions of streetCount streets, and 1.
func buildGridLines(streetCount int, random *rand.Rand) []float64 {
	positions := []float64{0}
	for index := range streetCount {
		jitter := (2*random.Float64() - 1) * gridJitter
		positions = append(positions, (float64(index+1)+jitter)/float64(streetCount+1))
	}
	return append(positions, 1)
}

// selectExtent returns the part of xs that the street on grid line rowIndex spans. A street
// stops at the park, and always reaches at least one bounding road.
func selectExtent(xs []float64, rowIndex int, park image.Rectangle, random *rand.Rand) []float64 {
	isBlockedByPark := park.Min.Y < rowIndex && rowIndex < park.Max.Y
	switch sample := random.Float64(); {
	case isBlockedByPark && park.Min.X > 0:
		return xs[:park.Min.X+1]
	case isBlockedByPark:
		return xs[park.Max.X:]
	case sample < shortStreetRatio/2:
		return xs[1:]
	case sample < shortStreetRatio:
		return xs[:len(xs)-1]
	default:
		return xs
	}
}

func buildStreet(getPoint patch, xs []float64, y float64) orb.LineString {
	line := orb.LineString{getPoint(xs[0], y)}
	for index := 1; index < len(xs); index++ {
		for step := 1.0; step <= verticesPerBlock; step++ {
			line = append(line, getPoint(xs[index-1]+(xs[index]-xs[index-1])*step/verticesPerBlock, y))
		}
	}
	return line
}
