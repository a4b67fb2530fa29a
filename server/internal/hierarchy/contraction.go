package hierarchy

import (
	"context"
	"iter"
	"slices"

	"layby/internal/minheap"
)

const (
	priorityScale             = 1000
	verticesPerProgressReport = 1024
)

// link is an arc or a shortcut, as seen from one of its ends.
type link struct {
	neighbor int32
	// arcCount is the number of input arcs that the link stands for.
	arcCount int32
	cost     int64
}

type shortcut struct {
	from int32
	link
}

// vertex holds the links to the vertices that remain. Once it is removed, those all rank higher.
type vertex struct {
	outgoing, incoming []link
	// level exceeds that of every neighbor removed earlier.
	level int32
}

// contraction removes the vertices of a graph one by one, least important first, and preserves the
// costs between the remaining ones with shortcuts.
type contraction struct {
	vertices  []vertex
	witness   *witnessSearch
	shortcuts []shortcut
}

// Build returns the hierarchy of a graph whose arcs have non-negative costs. The only error is the context's.
func Build(ctx context.Context, vertexCount int, arcs iter.Seq[Arc], onProgress func(fraction float64)) (*Hierarchy, error) {
	c := &contraction{vertices: make([]vertex, vertexCount)}
	c.witness = newWitnessSearch(c.vertices)
	for arc := range arcs {
		if arc.From != arc.To {
			c.addLink(arc.From, link{arc.To, 1, arc.Cost})
		}
	}

	var queue minheap.Heap
	for id := range int32(vertexCount) {
		queue.Push(c.getPriority(id, c.findShortcuts(id)), id)
	}
	for len(queue) > 0 {
		if err := ctx.Err(); err != nil {
			return nil, err
		}
		// Removing a neighbor changes a vertex's priority, so it is recomputed at the head of the queue.
		id := queue.Pop().Vertex
		shortcuts := c.findShortcuts(id)
		if priority := c.getPriority(id, shortcuts); len(queue) > 0 && priority > queue[0].Key {
			queue.Push(priority, id)
			continue
		}
		c.removeVertex(id, shortcuts)
		if len(queue)%verticesPerProgressReport == 0 {
			onProgress(1 - float64(len(queue))/float64(vertexCount))
		}
	}
	return newHierarchy(c.vertices), nil
}

// findShortcuts returns a shortcut for each path through id to which no other path is known to be as
// cheap. The result is valid until the next call.
func (c *contraction) findShortcuts(id int32) []shortcut {
	c.shortcuts = c.shortcuts[:0]
	for _, in := range c.vertices[id].incoming {
		costs := c.witness.findCostsAround(id, in)
		for _, out := range c.vertices[id].outgoing {
			if cost := in.cost + out.cost; cost < costs[out.neighbor] {
				c.shortcuts = append(c.shortcuts, shortcut{in.neighbor, link{out.neighbor, in.arcCount + out.arcCount, cost}})
			}
		}
	}
	return c.shortcuts
}

// getPriority is low for a vertex whose removal keeps the graph sparse and the hierarchy shallow.
// It affects the speed of queries, and never their results.
func (c *contraction) getPriority(id int32, shortcuts []shortcut) int64 {
	current := &c.vertices[id]
	var addedArcCount, removedArcCount int64
	for _, added := range shortcuts {
		addedArcCount += int64(added.arcCount)
	}
	for _, links := range [][]link{current.incoming, current.outgoing} {
		for _, removed := range links {
			removedArcCount += int64(removed.arcCount)
		}
	}
	linkRatio := int64(priorityScale * len(shortcuts) / (len(current.incoming) + len(current.outgoing) + 1))
	return priorityScale*int64(current.level) + 4*linkRatio + 2*priorityScale*addedArcCount/(removedArcCount+1)
}

func (c *contraction) removeVertex(id int32, shortcuts []shortcut) {
	removed := &c.vertices[id]
	isToRemoved := func(candidate link) bool { return candidate.neighbor == id }
	for _, in := range removed.incoming {
		neighbor := &c.vertices[in.neighbor]
		neighbor.outgoing, neighbor.level = slices.DeleteFunc(neighbor.outgoing, isToRemoved), max(neighbor.level, removed.level+1)
	}
	for _, out := range removed.outgoing {
		neighbor := &c.vertices[out.neighbor]
		neighbor.incoming, neighbor.level = slices.DeleteFunc(neighbor.incoming, isToRemoved), max(neighbor.level, removed.level+1)
	}
	for _, added := range shortcuts {
		c.addLink(added.from, added.link)
	}
}

func (c *contraction) addLink(from int32, out link) {
	c.vertices[from].outgoing = keepCheaperLink(c.vertices[from].outgoing, out)
	c.vertices[out.neighbor].incoming = keepCheaperLink(c.vertices[out.neighbor].incoming, link{from, out.arcCount, out.cost})
}

// keepCheaperLink adds candidate to links, which hold at most one link per neighbor.
func keepCheaperLink(links []link, candidate link) []link {
	index := slices.IndexFunc(links, func(existing link) bool { return existing.neighbor == candidate.neighbor })
	if index < 0 {
		return append(links, candidate)
	}
	if candidate.cost < links[index].cost {
		links[index] = candidate
	}
	return links
}
