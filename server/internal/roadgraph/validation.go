package roadgraph

import (
	"errors"
	"fmt"
	"math"

	"github.com/paulmach/orb"
)

// MaxEdgeDuration bounds the duration of an edge or a turn, so that their sum cannot overflow.
const MaxEdgeDuration = 7 * 24 * 3600 * Second

// validate checks the invariants that let a search index the graph without a panic and terminate.
func (graph *Graph) validate() error {
	if graph.DrivingSide != DrivingSideLeft && graph.DrivingSide != DrivingSideRight {
		return fmt.Errorf("field DrivingSide is %q", graph.DrivingSide)
	}
	if len(graph.Hierarchies) == 0 || graph.Hierarchies[0].Avoided != 0 {
		return errors.New("field Hierarchies[0] is missing or avoids a feature")
	}
	for index, current := range graph.Hierarchies {
		if current.Hierarchy == nil {
			return fmt.Errorf("field Hierarchies[%d] is empty", index)
		}
		if err := current.Hierarchy.Validate(len(graph.Edges)); err != nil {
			return fmt.Errorf("field Hierarchies[%d]: %w", index, err)
		}
	}
	return errors.Join(
		validateEach("Roads", graph.Roads, func(road Road) bool { return road.Class < classCount }),
		validateEach("Points", graph.Points, func(point orb.Point) bool {
			return math.Abs(point.Lon()) <= 180 && math.Abs(point.Lat()) <= 90
		}),
		validateEach("Segments", graph.Segments, func(segment Segment) bool {
			return isIndex(segment.Road, graph.Roads) &&
				isRange(segment.FirstEdge, segment.EndEdge, graph.Edges) &&
				isRange(segment.FirstPoint, segment.EndPoint, graph.Points) &&
				segment.EndPoint-segment.FirstPoint >= 2 &&
				segment.LengthM >= 0
		}),
		validateEach("Edges", graph.Edges, func(edge Edge) bool {
			return isIndex(edge.Segment, graph.Segments) &&
				isRange(edge.FirstTurn, edge.EndTurn, graph.Turns) &&
				edge.Duration > 0 && edge.Duration <= MaxEdgeDuration
		}),
		validateEach("Turns", graph.Turns, func(turn Turn) bool {
			return isIndex(turn.To, graph.Edges) && turn.Duration >= 0 && turn.Duration <= MaxEdgeDuration
		}),
		validateEach("CarParks", graph.CarParks, func(carPark CarPark) bool { return isIndex(carPark.Segment, graph.Segments) }),
	)
}

func validateEach[T any](fieldName string, items []T, isValid func(T) bool) error {
	for index, item := range items {
		if !isValid(item) {
			return fmt.Errorf("field %s[%d] is out of range: %+v", fieldName, index, item)
		}
	}
	return nil
}

func isIndex[I ~int32, T any](index I, items []T) bool {
	return index >= 0 && int(index) < len(items)
}

func isRange[I ~int32, T any](first, end I, items []T) bool {
	return first >= 0 && first <= end && int(end) <= len(items)
}
