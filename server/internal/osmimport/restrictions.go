package osmimport

import (
	"slices"
	"strings"

	"github.com/paulmach/osm"

	"layby/internal/roadgraph"
)

// restriction is an OSM turn restriction with one from way and one to way.
type restriction struct {
	from, to osm.WayID
	// Either viaNode or viaWays is set.
	viaNode osm.NodeID
	viaWays []osm.WayID
	// isMandatory is true for only_* and false for no_*.
	isMandatory bool
	isUTurn     bool
}

// parseRestrictions returns the restrictions that relation imposes on cars, one for each pair of
// from and to members. A restriction that applies only at some hours is taken to apply always.
func parseRestrictions(relation *osm.Relation) []restriction {
	tags := relation.Tags
	value := findFirstTag(tags, "restriction:motorcar", "restriction:motor_vehicle", "restriction", "restriction:conditional")
	template := restriction{isMandatory: strings.HasPrefix(value, "only_"), isUTurn: strings.Contains(value, "_u_turn")}
	isCarExempt := slices.ContainsFunc(strings.Split(tags.Find("except"), ";"), func(vehicle string) bool {
		return slices.Contains(carAccessKeys, strings.TrimSpace(vehicle))
	})
	isForCars := slices.Contains([]string{"restriction", "restriction:motorcar", "restriction:motor_vehicle"}, tags.Find("type"))
	if !isForCars || isCarExempt || !template.isMandatory && !strings.HasPrefix(value, "no_") {
		return nil
	}

	waysByRole := map[string][]osm.WayID{}
	for _, member := range relation.Members {
		if member.Type == osm.TypeWay {
			waysByRole[member.Role] = append(waysByRole[member.Role], osm.WayID(member.Ref))
		} else if member.Type == osm.TypeNode && member.Role == "via" {
			template.viaNode = osm.NodeID(member.Ref)
		}
	}
	template.viaWays = waysByRole["via"]
	var restrictions []restriction
	for _, from := range waysByRole["from"] {
		for _, to := range waysByRole["to"] {
			template.from, template.to = from, to
			restrictions = append(restrictions, template)
		}
	}
	return restrictions
}

// resolveRestrictions turns the restrictions into turnRules. One whose members are missing or do
// not connect matches no path, and so has no effect.
func (b *builder) resolveRestrictions() {
	restrictionsByFromWay := map[osm.WayID][]restriction{}
	for _, current := range b.restrictions {
		restrictionsByFromWay[current.from] = append(restrictionsByFromWay[current.from], current)
	}
	b.rules = newTurnRules()
	for segment := range roadgraph.SegmentID(len(b.graph.Segments)) {
		for _, current := range restrictionsByFromWay[b.getWay(segment).id] {
			for _, from := range []directedSegment{{segment, forward}, {segment, backward}} {
				viaNode, hasViaNode := b.nodeIndexes[current.viaNode]
				endsAtViaNode := hasViaNode && b.getEndJunction(from).node == viaNode
				if b.isOpen(from) && (endsAtViaNode || len(current.viaWays) > 0) {
					b.matchRestriction(current, []directedSegment{from})
				}
			}
		}
	}
}

// matchRestriction extends path along the restriction's via ways, and adds a rule wherever it has
// used them all and meets the to way.
func (b *builder) matchRestriction(current restriction, path []directedSegment) {
	last := path[len(path)-1]
	hasUnusedViaWay := slices.ContainsFunc(current.viaWays, func(way osm.WayID) bool {
		return !slices.ContainsFunc(path, func(step directedSegment) bool { return b.getWay(step.segment).id == way })
	})
	for _, next := range b.getEndJunction(last).arms {
		// When from and to are one way that continues through the via node, the value tells its two arms apart.
		isOtherArm := current.from == current.to && len(path) == 1 && current.isUTurn != (next.outbound == last.reverse())
		isVisited := slices.Contains(path, next.outbound) || slices.Contains(path, next.outbound.reverse())
		extendedPath := append(slices.Clip(path), next.outbound)
		switch {
		case next.isExit && next.way.id == current.to && !hasUnusedViaWay && !isOtherArm:
			b.rules.add(extendedPath, current.isMandatory)
		case next.isExit && slices.Contains(current.viaWays, next.way.id) && !isVisited:
			b.matchRestriction(current, extendedPath)
		}
	}
}
