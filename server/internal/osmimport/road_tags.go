package osmimport

import (
	"cmp"
	"strings"
	"time"

	"github.com/paulmach/osm"

	"layby/internal/roadgraph"
)

const minHighwayTrunkSpeedKph = 90

// Directions of travel along a way. They index roadWay's per-direction arrays.
const (
	forward = iota
	backward
)

// roadWay is an OSM way that a car can use in at least one direction.
type roadWay struct {
	roadgraph.Road
	id             osm.WayID
	nodes          []nodeIndex
	access         access
	isOpen         [2]bool
	speedLimitsKph [2]uint8
	// surfaceSpeedKph caps the speed on an unpaved or rough surface. It is 0 on other surfaces.
	surfaceSpeedKph uint8
	ferryDuration   time.Duration
	// destination is the signposted destination of a ramp.
	destination string
	// quadkey locates the first node. addSegments sets it.
	quadkey uint64
}

var classByHighway = map[string]roadgraph.RoadClass{
	"motorway":      roadgraph.ClassMotorway,
	"trunk":         roadgraph.ClassTrunk,
	"primary":       roadgraph.ClassPrimary,
	"secondary":     roadgraph.ClassSecondary,
	"tertiary":      roadgraph.ClassTertiary,
	"unclassified":  roadgraph.ClassUnclassified,
	"residential":   roadgraph.ClassResidential,
	"living_street": roadgraph.ClassLivingStreet,
	"service":       roadgraph.ClassService,
}

var speedKphBySurface = map[string]uint8{
	"compacted": 60, "fine_gravel": 60, "unpaved": 40, "gravel": 40, "dirt": 35, "ground": 35, "sett": 35,
	"cobblestone": 30, "grass": 20, "earth": 20, "sand": 15, "mud": 10,
}

// parseRoadWay interprets the tags of a way. It leaves id and nodes unset.
func parseRoadWay(tags osm.Tags) (way roadWay, isDrivable bool) {
	highway, isLink := strings.CutSuffix(tags.Find("highway"), "_link")
	class, isRoad := classByHighway[highway]
	if tags.Find("route") == "ferry" {
		class, isRoad = roadgraph.ClassFerry, true
		way.ferryDuration = parseFerryDuration(tags.Find("duration"))
	}
	if !isRoad || tags.Find("area") == "yes" || tags.Find("smoothness") == "impassable" {
		return roadWay{}, false
	}

	way.access = getWayAccess(tags)
	way.isOpen = getOpenDirections(tags)
	way.speedLimitsKph[forward] = parseSpeedLimitKph(findFirstTag(tags, "maxspeed:forward", "maxspeed"))
	way.speedLimitsKph[backward] = parseSpeedLimitKph(findFirstTag(tags, "maxspeed:backward", "maxspeed"))
	way.surfaceSpeedKph = speedKphBySurface[tags.Find("surface")]
	way.destination = formatList(findFirstTag(tags, "destination", "destination:street", "destination:ref"))
	way.Road = roadgraph.Road{
		Name:          cmp.Or(tags.Find("name"), formatList(tags.Find("ref"))),
		StructureName: findFirstTag(tags, "bridge:name", "tunnel:name"),
		Class:         class,
		LaneCount:     parseLaneCount(tags.Find("lanes")),
		IsLink:        isLink,
		IsOneWay:      way.isOpen[forward] != way.isOpen[backward],
		IsLit:         isAffirmative(tags.Find("lit")),
	}
	way.Features = getRoadFeatures(&way, tags)
	return way, way.access != accessDenied && (way.isOpen[forward] || way.isOpen[backward])
}

func getOpenDirections(tags osm.Tags) [2]bool {
	switch findFirstTag(tags, "oneway:motorcar", "oneway:motor_vehicle", "oneway") {
	case "yes", "true", "1":
		return [2]bool{forward: true}
	case "-1", "reverse":
		return [2]bool{backward: true}
	case "no", "false", "0", "alternating":
		return [2]bool{forward: true, backward: true}
	case "reversible":
		// The direction depends on the time of day, which a search does not know.
		return [2]bool{}
	default:
		return [2]bool{forward: true, backward: !isRoundabout(tags) && tags.Find("highway") != "motorway"}
	}
}

func getRoadFeatures(way *roadWay, tags osm.Tags) roadgraph.FeatureSet {
	var features roadgraph.FeatureSet
	isFastDividedTrunk := way.Class == roadgraph.ClassTrunk && way.IsOneWay && !isRoundabout(tags) &&
		max(way.speedLimitsKph[forward], way.speedLimitsKph[backward]) >= minHighwayTrunkSpeedKph
	if way.Class == roadgraph.ClassMotorway || isFastDividedTrunk {
		features |= roadgraph.Highway
	}
	if isAffirmative(tags.Find("bridge")) {
		features |= roadgraph.Bridge
	}
	if isAffirmative(tags.Find("tunnel")) {
		features |= roadgraph.Tunnel
	}
	if isAffirmative(findFirstTag(tags, "toll:motorcar", "toll")) {
		features |= roadgraph.Toll
	}
	if way.Class == roadgraph.ClassFerry {
		features |= roadgraph.Ferry
	}
	if isRoundabout(tags) {
		features |= roadgraph.Roundabout
	}
	return features
}

func isRoundabout(tags osm.Tags) bool {
	junction := tags.Find("junction")
	return junction == "roundabout" || junction == "circular"
}

// findFirstTag returns the value of the first of keys that tags has, or "".
func findFirstTag(tags osm.Tags, keys ...string) string {
	for _, key := range keys {
		if value := tags.Find(key); value != "" {
			return value
		}
	}
	return ""
}

// formatList turns OSM's "A1;E15" into "A1 / E15".
func formatList(value string) string {
	return strings.ReplaceAll(strings.ReplaceAll(value, "; ", ";"), ";", " / ")
}
