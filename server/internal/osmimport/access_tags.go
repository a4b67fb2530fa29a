package osmimport

import (
	"strings"

	"github.com/paulmach/osm"
)

// access is the right of a private car to use a way or pass a node. A higher value is stricter.
type access uint8

const (
	accessPublic access = iota
	// accessRestricted permits reaching a destination, but not driving through.
	accessRestricted
	accessDenied
)

// carAccessKeys is ordered from the most specific key, which wins, to the most general.
var carAccessKeys = []string{"motorcar", "motor_vehicle", "vehicle", "access"}

var accessByValue = map[string]access{
	"yes": accessPublic, "designated": accessPublic, "permissive": accessPublic, "public": accessPublic,

	"private": accessRestricted, "destination": accessRestricted, "customers": accessRestricted,
	"delivery": accessRestricted, "permit": accessRestricted, "residents": accessRestricted,

	"no": accessDenied, "agricultural": accessDenied, "forestry": accessDenied, "emergency": accessDenied,
	"military": accessDenied, "official": accessDenied, "psv": accessDenied, "bus": accessDenied, "taxi": accessDenied,
}

// passableBarriers lists the barrier values that let a car through unless an access tag says otherwise.
var passableBarriers = map[string]bool{
	"no": true, "entrance": true, "gate": true, "lift_gate": true, "swing_gate": true, "sliding_gate": true,
	"toll_booth": true, "border_control": true, "cattle_grid": true, "height_restrictor": true,
	"sally_port": true, "arch": true, "kerb": true,
}

// findCarAccess returns the access that tags state. Of a list such as "bus;destination", the most
// permissive value applies.
func findCarAccess(tags osm.Tags) (carAccess access, isTagged bool) {
	carAccess = accessDenied
	for _, key := range carAccessKeys {
		for value := range strings.SplitSeq(tags.Find(key), ";") {
			if valueAccess, isKnown := accessByValue[strings.TrimSpace(value)]; isKnown {
				carAccess, isTagged = min(carAccess, valueAccess), true
			}
		}
		if isTagged {
			return carAccess, true
		}
	}
	return accessPublic, false
}

func getWayAccess(tags osm.Tags) access {
	wayAccess, isTagged := findCarAccess(tags)
	isPassengerFerry := tags.Find("route") == "ferry" && (tags.HasTag("foot") || tags.HasTag("bicycle"))
	switch service := tags.Find("service"); {
	case !isTagged && (isPassengerFerry || service == "emergency_access"):
		return accessDenied
	case service == "parking_aisle", service == "driveway", service == "drive-through", tags.Find("hov") == "designated":
		return max(wayAccess, accessRestricted)
	default:
		return wayAccess
	}
}

func getBarrierAccess(tags osm.Tags) access {
	barrier := tags.Find("barrier")
	if barrier == "" {
		return accessPublic
	}
	barrierAccess, isTagged := findCarAccess(tags)
	if isTagged || passableBarriers[barrier] {
		return barrierAccess
	}
	return accessDenied
}
