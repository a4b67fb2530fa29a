package hierarchy

// Index is a Hierarchy together with what each of its links stands for. It is read-only.
type Index struct {
	Hierarchy
	// These are indexed like the links of Up and of Down.
	upExpansions, downExpansions []expansion
}

// expansion describes a link. A shortcut is Down link first followed by Up link second. For an arc of
// the input graph, first is noLink and second is the vertex that the arc leads to.
type expansion struct {
	first, second int32
}

// NewIndex finds the two links behind each shortcut: they meet at a lower rank and add up to its cost.
func NewIndex(hierarchy *Hierarchy) *Index {
	vertices := make([]int32, len(hierarchy.Ranks))
	for vertex, rank := range hierarchy.Ranks {
		vertices[rank] = int32(vertex)
	}
	up, down := &hierarchy.Up, &hierarchy.Down
	index := &Index{*hierarchy, make([]expansion, len(up.Costs)), make([]expansion, len(down.Costs))}
	for rank, vertex := range vertices {
		for link := up.FirstLinks[rank]; link < up.FirstLinks[rank+1]; link++ {
			index.upExpansions[link] = expansion{noLink, vertices[up.HigherRanks[link]]}
		}
		for link := down.FirstLinks[rank]; link < down.FirstLinks[rank+1]; link++ {
			index.downExpansions[link] = expansion{noLink, vertex}
		}
	}
	for rank := range vertices {
		for first := down.FirstLinks[rank]; first < down.FirstLinks[rank+1]; first++ {
			for second := up.FirstLinks[rank]; second < up.FirstLinks[rank+1]; second++ {
				index.recordShortcut(first, second)
			}
		}
	}
	return index
}

// recordShortcut makes Down link first and Up link second the expansion of the link between their
// higher ends, if there is one and it costs as much as they do together.
func (index *Index) recordShortcut(first, second int32) {
	fromRank, toRank := index.Down.HigherRanks[first], index.Up.HigherRanks[second]
	links, expansions := &index.Up, index.upExpansions
	if fromRank > toRank {
		links, expansions = &index.Down, index.downExpansions
	}
	link := links.findLink(min(fromRank, toRank), max(fromRank, toRank))
	if link != noLink && links.Costs[link] == index.Down.Costs[first]+index.Up.Costs[second] {
		expansions[link] = expansion{first, second}
	}
}
