package sampletown

import (
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
)

// road is a spline through controlPoints. A road that ends on another shares a control point with it.
type road struct {
	name, class, speedLimit string
	controlPoints           orb.LineString
}

var roads = []road{
	{"Mill Street", "primary", "35 mph", orb.LineString{
		{-4600, -300}, {-4000, -460}, {-3350, -420}, {-2380, -380}, {-1420, -260}, {-520, -120},
		{430, 40}, {1250, 160}, {2080, 330}, {2950, 520}, {3750, 620}, {4600, 850},
	}},
	{"North Road", "primary", "45 mph", orb.LineString{
		{-3300, 450}, {-3120, 1050}, {-2800, 1500}, {-2350, 1780}, {-1620, 1950}, {-950, 2050},
		{250, 2150}, {1000, 2130}, {1950, 2080}, {2520, 1850}, {2800, 1300},
	}},

	// West bank
	{"Orchard Road", "secondary", "40 mph", orb.LineString{{-3250, -2750}, {-3100, -2050}, {-3150, -1350}, {-3350, -420}, {-3300, 450}}},
	{"Elm Avenue", "tertiary", "30 mph", orb.LineString{{-2250, -1480}, {-2380, -380}, {-2450, 420}, {-2450, 1020}, {-2350, 1780}}},
	{"Willow Avenue", "secondary", "30 mph", orb.LineString{{-1350, -1400}, {-1420, -260}, {-1500, 520}, {-1560, 1080}, {-1620, 1950}}},
	{"Riverside Drive", "tertiary", "25 mph", orb.LineString{{-400, -1180}, {-500, -650}, {-520, -120}, {-420, 640}}},
	{"Boathouse Road", "tertiary", "25 mph", orb.LineString{{-560, 1230}, {-720, 1650}, {-950, 2050}}},
	{"Meadow Road", "tertiary", "30 mph", orb.LineString{{-3150, -1350}, {-2250, -1480}, {-1350, -1400}, {-400, -1180}}},
	{"School Street", "tertiary", "25 mph", orb.LineString{{-3300, 450}, {-2450, 420}, {-1500, 520}, {-420, 640}}},
	{"Pond Road", "tertiary", "25 mph", orb.LineString{{-3120, 1050}, {-2450, 1020}, {-1560, 1080}, {-560, 1230}}},
	{"Ferry Road", "secondary", "35 mph", orb.LineString{{-1350, -1400}, {-1280, -2150}, {-1230, -2700}, {-1200, -2960}}},
	{"Lakeshore Drive", "unclassified", "30 mph", orb.LineString{{-3250, -2750}, {-2600, -2820}, {-1900, -2680}, {-1230, -2700}, {-600, -2720}, {-150, -2520}}},
	{"Hayfield Road", "unclassified", "35 mph", orb.LineString{{-2350, 1780}, {-2380, 2350}, {-2050, 2700}, {-1680, 2500}, {-1620, 1950}}},
	{"Ashford Road", "unclassified", "40 mph", orb.LineString{{-2050, 2700}, {-2000, 3150}, {-2250, 3700}}},
	{"Lighthouse Lane", "unclassified", "20 mph", orb.LineString{{-820, -3770}, {-800, -3950}, {-600, -4100}, {-700, -4330}, {-1050, -4330}, {-1100, -4080}, {-800, -3950}}},
	{"Thistle Crescent", "residential", "20 mph", orb.LineString{{-2800, 1500}, {-2640, 1400}, {-2620, 1220}, {-2760, 1150}, {-2780, 940}}},
	{"Spinney Close", "residential", "20 mph", orb.LineString{{-2380, 2350}, {-2150, 2300}, {-2000, 2160}, {-1850, 2220}, {-1680, 2500}}},
	{"Badger Close", "residential", "20 mph", orb.LineString{{-2150, 2300}, {-2080, 2440}, {-1940, 2470}}},
	{"Apple Farm Road", "unclassified", "30 mph", orb.LineString{{-4000, -460}, {-4050, 0}, {-3850, 400}, {-3300, 450}}},
	{"Stable Close", "residential", "20 mph", orb.LineString{{-4050, 0}, {-3820, -40}, {-3620, 60}}},

	// East bank
	{"Water Street", "tertiary", "25 mph", orb.LineString{{480, -950}, {430, 40}, {480, 1000}, {360, 1600}, {250, 2150}}},
	{"Market Street", "secondary", "25 mph", orb.LineString{{1650, -2600}, {1520, -1750}, {1350, -950}, {1250, 160}, {1180, 1050}, {1000, 2130}}},
	{"Highland Avenue", "tertiary", "30 mph", orb.LineString{{2200, -700}, {2080, 330}, {1980, 1180}, {1950, 2080}}},
	{"Quarry Road", "secondary", "35 mph", orb.LineString{{2900, -350}, {2950, 520}, {2800, 1300}}},
	{"Foundry Road", "tertiary", "25 mph", orb.LineString{{480, -950}, {1350, -950}, {2200, -700}, {2900, -350}}},
	{"Station Road", "tertiary", "30 mph", orb.LineString{{480, 1000}, {1180, 1050}, {1980, 1180}, {2800, 1300}}},
	{"Marina Way", "unclassified", "25 mph", orb.LineString{{850, -2620}, {1250, -2720}, {1650, -2600}, {2300, -2800}, {2900, -3200}}},
	{"Upper Falls Road", "unclassified", "40 mph", orb.LineString{{250, 2150}, {150, 2700}, {330, 3200}, {700, 3700}}},
	{"Hillcrest Drive", "residential", "20 mph", orb.LineString{{2520, 1850}, {2380, 1690}, {2180, 1720}, {1890, 1660}}},
	{"Summit Close", "residential", "20 mph", orb.LineString{{2380, 1690}, {2440, 1520}, {2300, 1420}, {2150, 1470}}},
	{"Cascade Crescent", "residential", "20 mph", orb.LineString{{150, 2700}, {450, 2640}, {760, 2660}, {930, 2440}, {1000, 2130}}},
	{"Ravine Close", "residential", "20 mph", orb.LineString{{450, 2640}, {480, 2450}, {640, 2370}}},
}

func (t *town) addRoads() {
	for _, road := range roads {
		tags := tagMap{"highway": road.class, "maxspeed": road.speedLimit, "lanes": "2"}
		if road.class != "unclassified" {
			tags["lit"] = "yes"
		}
		t.addRoad(road.name, buildCurve(road.controlPoints), tags)
	}
	t.addBridge("Apple Farm Road", buildCreekLine(), 35, "Stony Creek bridge")
	t.addBridge("Willow Avenue", buildBrookLine(), 60, "Willow Brook bridge")
	t.addBridge("Mill Street", buildRiverLine(), 260, "Mill Street bridge")
	t.addBridge("North Road", buildRiverLine(), 620, "North Road bridge")
	t.tagSection(orb.Point{1500, 2125}, 420, tagMap{"tunnel": "yes", "layer": "-1", "tunnel:name": "Beacon Hill tunnel"})
	t.addWay(
		buildCurve(orb.LineString{{-1200, -2960}, {-1080, -3400}, {-820, -3770}}),
		tagMap{"route": "ferry", "name": "Gull Point Ferry", "motorcar": "yes", "motor_vehicle": "yes", "duration": "00:08"},
	)
}

func (t *town) addBridge(roadName string, waterLine orb.LineString, lengthM float64, bridgeName string) {
	center := findIntersections(t.roadLines[roadName], waterLine)[0]
	t.tagSection(center, lengthM, tagMap{"bridge": "yes", "layer": "1", "bridge:name": bridgeName})
}

// tagSection splits the road nearest to center in three, and adds tags to the middle lengthM.
func (t *town) tagSection(center orb.Point, lengthM float64, tags tagMap) {
	var nearest *way
	for _, way := range t.listRoadWays() {
		if nearest == nil || planar.DistanceFrom(way.line, center) < planar.DistanceFrom(nearest.line, center) {
			nearest = way
		}
	}
	line := nearest.line
	_, centerM := projectPoint(line, center)
	startM, endM := centerM-lengthM/2, centerM+lengthM/2
	nearest.line = sliceLine(line, 0, startM)
	t.addWay(sliceLine(line, startM, endM), mergeTags(nearest.tags, tags))
	t.addWay(sliceLine(line, endM, planar.Length(line)), nearest.tags)
}

func (t *town) listRoadWays() []*way {
	var roadWays []*way
	for _, way := range t.ways {
		if way.tags["highway"] != "" {
			roadWays = append(roadWays, way)
		}
	}
	return roadWays
}
