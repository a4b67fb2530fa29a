package hierarchy

import "slices"

// AppendPath appends the vertices that follow vertex on its cheapest path to the target of query. The
// cost of vertex must not be Unreachable.
func AppendPath[Vertex ~int32](path []Vertex, query *Query, vertex Vertex) []Vertex {
	index := query.index
	current := rankCost{index.Ranks[vertex], query.GetCost(int32(vertex))}
	for link := query.findAscent(current.rank); link != noLink; link = query.findAscent(current.rank) {
		path = appendLink(path, index, index.upExpansions[link])
		current = rankCost{index.Up.HigherRanks[link], current.cost - index.Up.Costs[link]}
	}
	for _, lower := range slices.Backward(query.descents) {
		if lower.rank >= current.rank || lower.cost > current.cost {
			continue
		}
		if link := index.Down.findLink(lower.rank, current.rank); link != noLink && index.Down.Costs[link]+lower.cost == current.cost {
			path, current = appendLink(path, index, index.downExpansions[link]), lower
		}
	}
	return path
}

// findAscent returns the Up link that starts a cheapest path from rank, or noLink if that path only descends.
func (query *Query) findAscent(rank int32) int32 {
	up := &query.index.Up
	for link := up.FirstLinks[rank]; link < up.FirstLinks[rank+1]; link++ {
		if up.Costs[link]+query.costs[up.HigherRanks[link]] == query.costs[rank] {
			return link
		}
	}
	return noLink
}

// appendLink appends the vertices that a link passes after its start.
func appendLink[Vertex ~int32](path []Vertex, index *Index, link expansion) []Vertex {
	for link.first != noLink {
		path = appendLink(path, index, index.downExpansions[link.first])
		link = index.upExpansions[link.second]
	}
	return append(path, Vertex(link.second))
}
