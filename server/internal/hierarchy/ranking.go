package hierarchy

import "slices"

// Most of the vertices that a query reads have at least this level.
const minCoreLevel = 8

// newHierarchy stores the links of vertices, all of which have been removed from the graph.
func newHierarchy(vertices []vertex) *Hierarchy {
	order := sortByRank(vertices)
	hierarchy := &Hierarchy{Ranks: make([]int32, len(order)), Up: Links{FirstLinks: []int32{0}}, Down: Links{FirstLinks: []int32{0}}}
	for rank, id := range order {
		hierarchy.Ranks[id] = int32(rank)
	}
	for _, id := range order {
		hierarchy.Up.appendRow(vertices[id].outgoing, hierarchy.Ranks)
		hierarchy.Down.appendRow(vertices[id].incoming, hierarchy.Ranks)
	}
	return hierarchy
}

// sortByRank puts each vertex before those that it has links with. The order of removal does that
// too, but a depth-first order, core first, also keeps the vertices of one query close together in memory.
func sortByRank(vertices []vertex) []int32 {
	order, isVisited := make([]int32, 0, len(vertices)), make([]bool, len(vertices))
	var visitVertex func(id int32)
	visitVertex = func(id int32) {
		if isVisited[id] {
			return
		}
		isVisited[id] = true
		for _, higher := range slices.Concat(vertices[id].incoming, vertices[id].outgoing) {
			visitVertex(higher.neighbor)
		}
		order = append(order, id)
	}
	for _, minLevel := range []int32{minCoreLevel, 0} {
		for id := range int32(len(vertices)) {
			if vertices[id].level >= minLevel {
				visitVertex(id)
			}
		}
	}
	slices.Reverse(order)
	return order
}

func (links *Links) appendRow(row []link, ranks []int32) {
	for _, current := range row {
		links.HigherRanks, links.Costs = append(links.HigherRanks, ranks[current.neighbor]), append(links.Costs, current.cost)
	}
	links.FirstLinks = append(links.FirstLinks, int32(len(links.Costs)))
}
