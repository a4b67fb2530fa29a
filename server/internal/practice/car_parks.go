package practice

import (
	"cmp"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"layby/internal/roadgraph"
	"layby/internal/routing"
)

const (
	minCarParkAreaM2 = 1000
	// carParkCandidateCount leaves room for car parks that are near in a straight line but not by road.
	carParkCandidateCount = 24
)

func (s *search) listPracticeCarParks(origin orb.Point) []*roadgraph.CarPark {
	return s.listNearestCarParks(origin, carParkCandidateCount, func(carPark *roadgraph.CarPark) bool {
		return carPark.IsSurface && carPark.AreaM2 >= minCarParkAreaM2
	})
}

// findCarParkAt returns at most one car park.
func (s *search) findCarParkAt(point orb.Point) []*roadgraph.CarPark {
	return s.listNearestCarParks(point, 1, func(carPark *roadgraph.CarPark) bool {
		return geo.Distance(point, carPark.Point) <= carPark.GetRadiusM()+maxTargetDistanceM
	})
}

func (s *search) listNearestCarParks(point orb.Point, maxCount int, isAccepted func(*roadgraph.CarPark) bool) []*roadgraph.CarPark {
	var carParks []*roadgraph.CarPark
	for index := range s.graph.CarParks {
		if carPark := &s.graph.CarParks[index]; isAccepted(carPark) {
			carParks = append(carParks, carPark)
		}
	}
	slices.SortFunc(carParks, func(a, b *roadgraph.CarPark) int {
		return cmp.Compare(geo.Distance(point, a.Point), geo.Distance(point, b.Point))
	})
	return carParks[:min(len(carParks), maxCount)]
}

// listCarParkPassages returns, for each car park that has a route, the way in from a public road and out again.
func (s *search) listCarParkPassages(carParks []*roadgraph.CarPark) []passage {
	var passages []passage
	for _, carPark := range carParks {
		stop, err := s.router.SnapPoint(s.graph.GetPointAt(s.graph.Segments[carPark.Segment].FirstEdge, 0.5))
		if err != nil {
			continue
		}
		for position := range slices.Chunk(stop, 1) {
			if path, err := s.router.FindPath(s.ctx, []routing.Waypoint{s.origin, position, s.origin}, routing.Preferences{}); err == nil {
				passages = append(passages, passage{edges: s.trimToPublicRoads(path.Edges, position[0].Edge), carPark: carPark})
			}
		}
	}
	return passages
}

// trimToPublicRoads returns the shortest part of edges that contains stop and that the trees can reach and leave.
func (s *search) trimToPublicRoads(edges []roadgraph.EdgeID, stop roadgraph.EdgeID) []roadgraph.EdgeID {
	first := slices.Index(edges, stop)
	last := first
	for first > 0 && s.graph.Edges[edges[first]].IsAccessOnly {
		first--
	}
	for last < len(edges)-1 && s.graph.Edges[edges[last]].IsAccessOnly {
		last++
	}
	return edges[first : last+1]
}

// addCarParkViaPoint sends the navigator into the loop's car park, however small a detour that is.
func (p *planner) addCarParkViaPoint(l guidedLoop) guidedLoop {
	if l.passage.carPark == nil {
		return l
	}
	index := p.findCarParkIndex(l.loop)
	if position, isViaPoint := slices.BinarySearch(l.viaIndexes, index); !isViaPoint && index > 0 {
		l.viaIndexes = slices.Insert(l.viaIndexes, position, index)
	}
	return l
}

func (p *planner) findCarParkIndex(l loop) int {
	return slices.IndexFunc(l.edges, func(edge roadgraph.EdgeID) bool { return p.graph.Edges[edge].Segment == l.passage.carPark.Segment })
}
