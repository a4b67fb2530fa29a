package routing

import "layby/internal/roadgraph"

const typicalPathEdgeCount = 128

// Path is a drive along Edges, each joined to the next by a turn. It starts at StartFraction of the
// first edge and ends at EndFraction of the last.
type Path struct {
	Edges                      []roadgraph.EdgeID
	StartFraction, EndFraction float64
}

func (path Path) getStart() Position {
	return Position{path.Edges[0], path.StartFraction}
}

func (path Path) getEnd() Position {
	return Position{path.Edges[len(path.Edges)-1], path.EndFraction}
}

// getFractions returns the part of Edges[index] that the path drives.
func (path Path) getFractions(index int) (start, end float64) {
	start, end = 0, 1
	if index == 0 {
		start = path.StartFraction
	}
	if index == len(path.Edges)-1 {
		end = path.EndFraction
	}
	return start, end
}
