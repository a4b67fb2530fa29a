package sampletown

import (
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
)

const (
	// junctionToleranceM is the distance within which intersections and vertices are one junction.
	junctionToleranceM = 2
	roundaboutRadiusM  = 24
)

var (
	roundaboutRoadPairs = [][2]string{{"Mill Street", "Elm Avenue"}, {"Station Road", "Highland Avenue"}, {"Foundry Road", "Market Street"}}
	signalRoadPairs     = [][2]string{
		{"Mill Street", "Orchard Road"}, {"Mill Street", "Willow Avenue"}, {"Mill Street", "Water Street"},
		{"Mill Street", "Market Street"}, {"Mill Street", "Quarry Road"}, {"Station Road", "Market Street"},
	}
)

// addJunctions connects the roads where they meet, then adds the roundabouts and traffic signals.
func (t *town) addJunctions() {
	for _, pair := range signalRoadPairs {
		t.addNode(t.findJunction(pair), tagMap{"highway": "traffic_signals"})
	}
	for _, pair := range roundaboutRoadPairs {
		t.addWay(
			buildCircle(t.findJunction(pair), roundaboutRadiusM),
			tagMap{"highway": "secondary", "junction": "roundabout", "name": pair[1], "lanes": "1", "maxspeed": "20 mph", "lit": "yes"},
		)
	}
	t.connectRoads()
	for _, pair := range roundaboutRoadPairs {
		t.removeRoadsAround(t.findJunction(pair), roundaboutRadiusM-junctionToleranceM)
	}
}

func (t *town) findJunction(roadNames [2]string) orb.Point {
	return findIntersections(t.roadLines[roadNames[0]], t.roadLines[roadNames[1]])[0]
}

// connectRoads gives every two roads that meet on the same layer a shared vertex there.
func (t *town) connectRoads() {
	var junctions []orb.Point
	for _, node := range t.nodes {
		if node.tags["highway"] != "" {
			junctions = append(junctions, node.point)
		}
	}
	roadWays := t.listRoadWays()
	for index, way := range roadWays {
		for _, other := range roadWays[:index] {
			if way.tags["layer"] != other.tags["layer"] || !way.line.Bound().Pad(1).Intersects(other.line.Bound()) {
				continue
			}
			for _, point := range findIntersections(way.line, other.line) {
				if findNearbyIndex(junctions, point) < 0 {
					junctions = append(junctions, point)
				}
			}
		}
	}
	for _, way := range roadWays {
		for _, junction := range junctions {
			way.insertJunction(junction)
		}
	}
}

func findNearbyIndex(points []orb.Point, target orb.Point) int {
	return slices.IndexFunc(points, func(point orb.Point) bool { return planar.Distance(point, target) < junctionToleranceM })
}

// insertJunction makes junction a vertex of the way, if the way passes through it.
func (w *way) insertJunction(junction orb.Point) {
	distanceM, segmentIndex := planar.DistanceFromWithIndex(w.line, junction)
	if distanceM >= junctionToleranceM {
		return
	}
	if index := findNearbyIndex(w.line, junction); index >= 0 {
		w.line[index] = junction
		return
	}
	w.line = slices.Insert(w.line, segmentIndex+1, junction)
}

// removeRoadsAround cuts the vertices within radiusM of center out of the roads that pass through it.
func (t *town) removeRoadsAround(center orb.Point, radiusM float64) {
	isInside := func(point orb.Point) bool { return planar.Distance(point, center) < radiusM }
	for _, way := range t.listRoadWays() {
		if index := slices.IndexFunc(way.line, isInside); index >= 0 {
			t.addWay(slices.DeleteFunc(way.line[index:].Clone(), isInside), way.tags)
			way.line = way.line[:index]
		}
	}
}
