// Package hierarchy answers one question about a fixed graph: which is the cheapest path from a vertex
// to a target, and what does it cost? Route search uses the cost as its A* heuristic.
//
// It is a contraction hierarchy. Vertices are ranked, and shortcuts are added so that between any two
// vertices some cheapest path first only climbs in rank and then only descends. A query therefore
// reads just the few hundred vertices above each of its ends.
package hierarchy

import (
	"errors"
	"slices"
)

// Unreachable is the cost where there is no path. A few such costs can be added without overflow.
const Unreachable = 1 << 60

const noLink = -1

// Arc is a link between two vertices of the input graph.
type Arc struct {
	From, To int32
	Cost     int64
}

// Hierarchy is the result of Build. It is read-only.
type Hierarchy struct {
	// Ranks is indexed by vertex.
	Ranks []int32
	// Up links each rank to the higher ranks that it leads to, and Down to those that lead to it.
	Up, Down Links
}

// Links lists arcs and shortcuts by their lower rank, in compressed sparse row form.
type Links struct {
	FirstLinks  []int32
	HigherRanks []int32
	Costs       []int64
}

func (links *Links) getLinks(rank int32) (higherRanks []int32, costs []int64) {
	first, end := links.FirstLinks[rank], links.FirstLinks[rank+1]
	return links.HigherRanks[first:end], links.Costs[first:end]
}

// findLink returns the index of the link between two ranks, or noLink.
func (links *Links) findLink(lowerRank, higherRank int32) int32 {
	higherRanks, _ := links.getLinks(lowerRank)
	if index := slices.Index(higherRanks, higherRank); index >= 0 {
		return links.FirstLinks[lowerRank] + int32(index)
	}
	return noLink
}

// Validate checks that queries on a graph of vertexCount vertices will stay in range and terminate.
func (hierarchy *Hierarchy) Validate(vertexCount int) error {
	isOutOfRange := func(rank int32) bool { return rank < 0 || int(rank) >= vertexCount }
	if len(hierarchy.Ranks) != vertexCount || slices.ContainsFunc(hierarchy.Ranks, isOutOfRange) {
		return errors.New("field Ranks does not match the vertex count")
	}
	for _, links := range []*Links{&hierarchy.Up, &hierarchy.Down} {
		if len(links.FirstLinks) != vertexCount+1 || links.FirstLinks[0] != 0 || !slices.IsSorted(links.FirstLinks) ||
			int(links.FirstLinks[vertexCount]) != len(links.HigherRanks) || len(links.Costs) != len(links.HigherRanks) {
			return errors.New("field FirstLinks does not partition HigherRanks and Costs")
		}
		for rank := range int32(vertexCount) {
			higherRanks, costs := links.getLinks(rank)
			for index, higherRank := range higherRanks {
				if higherRank <= rank || isOutOfRange(higherRank) || costs[index] < 0 || costs[index] > Unreachable {
					return errors.New("a link has a rank or a cost out of range")
				}
			}
		}
	}
	return nil
}
