package routing

import (
	"context"
	"iter"
	"slices"

	"golang.org/x/sync/errgroup"

	"layby/internal/hierarchy"
	"layby/internal/roadgraph"
)

// BuildHierarchies returns the value of graph.Hierarchies: one hierarchy for each cost function that
// every request uses, built concurrently. onProgress receives the fraction done of the first.
func BuildHierarchies(ctx context.Context, graph *roadgraph.Graph, onProgress func(fraction float64)) ([]roadgraph.CostHierarchy, error) {
	hierarchies := []roadgraph.CostHierarchy{{}}
	for feature := range (roadgraph.Highway | roadgraph.Bridge).All {
		if slices.ContainsFunc(graph.Roads, func(road roadgraph.Road) bool { return road.Features.HasAny(feature) }) {
			hierarchies = append(hierarchies, roadgraph.CostHierarchy{Avoided: feature})
		}
	}
	var group errgroup.Group
	for index := range hierarchies {
		reportProgress := func(fraction float64) {
			if index == 0 {
				onProgress(fraction)
			}
		}
		group.Go(func() (err error) {
			arcs := listArcCosts(graph, Preferences{Avoided: hierarchies[index].Avoided})
			hierarchies[index].Hierarchy, err = hierarchy.Build(ctx, len(graph.Edges), arcs, reportProgress)
			return err
		})
	}
	return hierarchies, group.Wait()
}

func listArcCosts(graph *roadgraph.Graph, preferences Preferences) iter.Seq[hierarchy.Arc] {
	model := newCostModel(graph, preferences)
	return func(yield func(hierarchy.Arc) bool) {
		for edge, next := range listArcs(graph, Forward) {
			cost := model.getArcCost(edge, next)
			if !yield(hierarchy.Arc{From: int32(edge), To: int32(next.neighbor), Cost: int64(cost)}) {
				return
			}
		}
	}
}

// selectHierarchies returns those of the features that preferences fully exclude, or else the one that avoids nothing.
func (router *Router) selectHierarchies(preferences Preferences) []*hierarchy.Index {
	fullyExcluded := preferences.getExcluded()
	if preferences.MinAvoidedLengthM > 0 {
		fullyExcluded &^= structures
	}
	var selected []*hierarchy.Index
	for index, candidate := range router.graph.Hierarchies {
		if candidate.Avoided.HasAny(fullyExcluded) {
			selected = append(selected, router.hierarchyIndexes[index])
		}
	}
	if selected == nil {
		return router.hierarchyIndexes[:1]
	}
	return selected
}
