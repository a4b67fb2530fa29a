package sampletown

import (
	"strconv"

	"github.com/paulmach/orb"
)

const (
	medianHalfWidthM = 12
	rampLengthM      = 380
	// rampSetbackM is the distance from a carriageway to where its ramps meet the crossing road.
	rampSetbackM = 100
)

var interchangeRoadNames = []string{"Orchard Road", "Ferry Road", "Market Street", "Mill Street"}

func (t *town) addMotorway() {
	centerLine := buildCurve(orb.LineString{
		{-4600, -1750}, {-3100, -2000}, {-1300, -2130}, {400, -1950}, {2000, -1550},
		{3200, -800}, {3700, 300}, {3650, 1600}, {3400, 2700}, {3500, 3700},
	})
	t.addCarriageway(buildParallel(centerLine, medianHalfWidthM))
	t.addCarriageway(buildParallel(reverseLine(centerLine), medianHalfWidthM))
}

func (t *town) addCarriageway(line orb.LineString) {
	t.addWay(line, tagMap{"highway": "motorway", "name": "Route 9", "oneway": "yes", "lanes": "2", "maxspeed": "65 mph"})
	t.tagSection(
		findIntersections(line, buildRiverLine())[0], 480,
		tagMap{"bridge": "yes", "layer": "1", "bridge:name": "Alder Narrows bridge", "toll": "yes"},
	)
	for index, roadName := range interchangeRoadNames {
		t.addRamps(line, roadName, index+1)
	}
}

// addRamps adds one carriageway's half of a diamond interchange: an exit, an overpass and an entrance.
func (t *town) addRamps(carriageway orb.LineString, roadName string, exitNumber int) {
	roadLine := t.roadLines[roadName]
	overpassM := findIntersectionOffset(carriageway, roadLine)
	t.tagSection(getPointAt(carriageway, overpassM+1, 0), 28, tagMap{"bridge": "yes", "layer": "1"})

	terminal := findIntersections(roadLine, buildParallel(carriageway, rampSetbackM))[0]
	buildRamp := func(signedLengthM float64) orb.LineString {
		return buildCurve(orb.LineString{
			getPointAt(carriageway, overpassM+signedLengthM, 0),
			getPointAt(carriageway, overpassM+signedLengthM*0.65, rampSetbackM*0.25),
			getPointAt(carriageway, overpassM+signedLengthM*0.3, rampSetbackM*0.8),
			terminal,
		})
	}
	rampTags := tagMap{"highway": "motorway_link", "oneway": "yes", "lanes": "1", "maxspeed": "45 mph"}
	exitRamp := buildRamp(-rampLengthM)
	t.addWay(exitRamp, mergeTags(rampTags, tagMap{"destination": roadName}))
	t.addNode(exitRamp[0], tagMap{"highway": "motorway_junction", "ref": strconv.Itoa(exitNumber)})
	t.addWay(reverseLine(buildRamp(rampLengthM)), rampTags)
}
