package roadgraph

import "math"

// Road holds the attributes of one OSM way.
type Road struct {
	// Name is the way's name, or else its reference number.
	Name string
	// StructureName is the bridge's or tunnel's own name, where it is mapped.
	StructureName string
	Class         RoadClass
	// Features is a subset of Highway, Bridge, Tunnel, Toll, Ferry and Roundabout.
	Features FeatureSet
	// LaneCount covers both directions of an undivided road. It is 0 when unmapped.
	LaneCount uint8
	// IsLink marks a ramp or slip road.
	IsLink   bool
	IsOneWay bool
	IsLit    bool
}

// IsHighwayMainline reports whether the road is a highway other than a ramp.
func (road *Road) IsHighwayMainline() bool {
	return road.Features.HasAny(Highway) && !road.IsLink
}

// RoadClass is the OSM highway value without its _link suffix. A lower value is a more important road.
type RoadClass uint8

const (
	ClassMotorway RoadClass = iota
	ClassTrunk
	ClassPrimary
	ClassSecondary
	ClassTertiary
	ClassUnclassified
	ClassResidential
	ClassLivingStreet
	ClassService
	ClassFerry
	classCount
)

var typicalSpeedsKph = [classCount]uint8{
	ClassMotorway:     90,
	ClassTrunk:        80,
	ClassPrimary:      62,
	ClassSecondary:    53,
	ClassTertiary:     40,
	ClassUnclassified: 26,
	ClassResidential:  25,
	ClassLivingStreet: 10,
	ClassService:      15,
	ClassFerry:        18,
}

// GetTypicalSpeedKph returns the speed of traffic on a road of this class with no mapped limit.
func (road *Road) GetTypicalSpeedKph() uint8 {
	if road.IsLink {
		return typicalSpeedsKph[road.Class] / 2
	}
	return typicalSpeedsKph[road.Class]
}

// FeatureSet is a bit set of road features. A set with one bit also serves as a feature's type.
type FeatureSet uint16

const (
	Highway FeatureSet = 1 << iota
	Bridge
	Tunnel
	Toll
	Ferry
	Merge
	Roundabout
	CrossTrafficTurn
	HighwayExit
	TrafficSignals
	Parking
	Stop
)

// HasAny reports whether the two sets intersect.
func (set FeatureSet) HasAny(other FeatureSet) bool {
	return set&other != 0
}

// All yields each feature of the set, in the order of the constants.
func (set FeatureSet) All(yield func(FeatureSet) bool) {
	for feature := Highway; feature != 0; feature <<= 1 {
		if set.HasAny(feature) && !yield(feature) {
			return
		}
	}
}

// Duration is a travel time in tenths of a second.
type Duration int32

// Second is one second as a Duration.
const Second Duration = 10

// NewDuration rounds seconds to a Duration.
func NewDuration(seconds float64) Duration {
	return Duration(math.Round(seconds * float64(Second)))
}

// Seconds returns the duration in seconds.
func (duration Duration) Seconds() float64 {
	return float64(duration) / float64(Second)
}
