package routing

import (
	"context"
	"slices"

	"layby/internal/hierarchy"
)

const maxIdleQueryCount = 2

// planner runs the searches of one request, on one goroutine. Once ctx is done they find nothing.
type planner struct {
	*Router
	ctx context.Context
	// idleQueries keep their costs, because alternatives and via points search for the same targets again.
	idleQueries []*hierarchy.Query
}

// startPlanner returns a planner that the caller must release.
func (router *Router) startPlanner(ctx context.Context) *planner {
	return &planner{Router: router, ctx: ctx}
}

func (p *planner) release() {
	for _, query := range p.idleQueries {
		p.queryPool.Put(query)
	}
}

func (p *planner) acquireQuery(costs *hierarchy.Hierarchy, arrivals []hierarchy.Arrival) *hierarchy.Query {
	for index, query := range p.idleQueries {
		if query.HasTarget(costs, arrivals) {
			p.idleQueries = slices.Delete(p.idleQueries, index, index+1)
			return query
		}
	}
	query := p.queryPool.Get().(*hierarchy.Query)
	query.SetTarget(costs, arrivals)
	return query
}

func (p *planner) releaseQueries(queries []*hierarchy.Query) {
	for _, query := range queries {
		if len(p.idleQueries) < maxIdleQueryCount {
			p.idleQueries = append(p.idleQueries, query)
		} else {
			p.queryPool.Put(query)
		}
	}
}
