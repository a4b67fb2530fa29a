package routing

import (
	"context"
	"slices"

	"layby/internal/hierarchy"
)

const maxIdleQueryCount = 4

// planner runs the searches of one request, on one goroutine. Once ctx is done their results are void.
type planner struct {
	*Router
	ctx context.Context
	// idleQueries keep their costs, because alternatives and via points search for the same targets
	// again. The least recently used comes first.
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

// acquireQuery returns a query with the given target. The caller must add it to idleQueries when done.
func (p *planner) acquireQuery(costs *hierarchy.Index, arrivals []hierarchy.Arrival) *hierarchy.Query {
	if index := slices.IndexFunc(p.idleQueries, func(query *hierarchy.Query) bool { return query.HasTarget(costs, arrivals) }); index >= 0 {
		return p.takeIdleQuery(index)
	}
	var query *hierarchy.Query
	if len(p.idleQueries) >= maxIdleQueryCount {
		query = p.takeIdleQuery(0)
	} else {
		query = p.queryPool.Get().(*hierarchy.Query)
	}
	query.SetTarget(costs, arrivals)
	return query
}

func (p *planner) takeIdleQuery(index int) *hierarchy.Query {
	query := p.idleQueries[index]
	p.idleQueries = slices.Delete(p.idleQueries, index, index+1)
	return query
}

func (p *planner) releaseQueries(queries []*hierarchy.Query) {
	p.idleQueries = append(p.idleQueries, queries...)
}
