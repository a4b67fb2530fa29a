package routing

import (
	"iter"
	"slices"

	"layby/internal/minheap"
	"layby/internal/roadgraph"
)

// Values of backwardTree.successors other than an edge.
const (
	notInTree roadgraph.EdgeID = -1 - iota
	endOfPath
)

// backwardTree holds the best paths to a target from the edges that a Forward search has settled. It
// is A* from the target with the forward costs as an exact heuristic. Stepping from an edge to its
// forward parent then never raises the key, so the tree grows by a whole plateau at a time.
type backwardTree struct {
	forward *search
	// successors is indexed by EdgeID. edges lists those that are in the tree.
	successors, edges []roadgraph.EdgeID
	branches          []branch
	// Each index into branches waits in pending until the forward search settles its edge, and then in queue.
	pending []int32
	queue   minheap.Heap
}

// branch is a way for edge to join the tree. cost is from the start of edge to the target.
type branch struct {
	edge, successor roadgraph.EdgeID
	cost            Cost
}

func newBackwardTree(edgeCount int) *backwardTree {
	return &backwardTree{successors: slices.Repeat([]roadgraph.EdgeID{notInTree}, edgeCount)}
}

// startBackwardTree returns an empty tree, which the caller must release before forward.
func startBackwardTree(forward *search, target Waypoint) *backwardTree {
	tree := forward.planner.backwardTreePool.Get().(*backwardTree)
	tree.forward = forward
	for _, end := range target {
		tree.addBranch(branch{end.Edge, endOfPath, forward.getArrivalCost(end)})
	}
	return tree
}

func (tree *backwardTree) release() {
	for _, edge := range tree.edges {
		tree.successors[edge] = notInTree
	}
	pool := &tree.forward.planner.backwardTreePool
	*tree = backwardTree{nil, tree.successors, tree.edges[:0], tree.branches[:0], tree.pending[:0], tree.queue[:0]}
	pool.Put(tree)
}

// growUpTo adds and yields each plateau whose path costs at most limit. The forward search must have settled up to limit.
func (tree *backwardTree) growUpTo(limit Cost) iter.Seq[plateau] {
	return func(yield func(plateau) bool) {
		tree.pending = slices.DeleteFunc(tree.pending, tree.enqueueIfSettled)
		for len(tree.queue) > 0 && Cost(tree.queue[0].Key) <= limit {
			next := tree.branches[tree.queue.Pop().Vertex]
			if tree.successors[next.edge] == notInTree && !yield(tree.addPlateau(next)) {
				return
			}
		}
	}
}

// addPlateau adds the edge of start, and its forward ancestors as far as they are not in the tree.
func (tree *backwardTree) addPlateau(start branch) plateau {
	labels, p := tree.forward.labels, tree.forward.planner
	pathCost := labels[start.edge].cost + start.cost
	edge, successor := start.edge, start.successor
	for {
		tree.successors[edge], tree.edges = successor, append(tree.edges, edge)
		current := labels[edge]
		for _, previous := range p.arcs[Backward].getArcs(edge) {
			if isParent := previous.neighbor == current.parent && !current.isRoot; !isParent && !tree.forward.isClosed(previous) {
				cost := pathCost - current.cost + tree.forward.model.getArcCost(previous.neighbor, previous)
				tree.addBranch(branch{previous.neighbor, edge, cost})
			}
		}
		if current.isRoot || tree.successors[current.parent] != notInTree {
			duration := (labels[start.edge].cost - current.cost).Duration() + p.graph.Edges[start.edge].Duration
			return plateau{edge, start.edge, duration, pathCost}
		}
		edge, successor = current.parent, edge
	}
}

func (tree *backwardTree) addBranch(added branch) {
	if tree.successors[added.edge] != notInTree {
		return
	}
	index := int32(len(tree.branches))
	tree.branches = append(tree.branches, added)
	if !tree.enqueueIfSettled(index) {
		tree.pending = append(tree.pending, index)
	}
}

func (tree *backwardTree) enqueueIfSettled(branchIndex int32) bool {
	candidate := tree.branches[branchIndex]
	forwardLabel := tree.forward.labels[candidate.edge]
	if forwardLabel.isSettled {
		tree.queue.Push(int64(forwardLabel.cost+candidate.cost), branchIndex)
	}
	return forwardLabel.isSettled
}

// appendSuccessors appends the edges that follow edge on its best path to the target.
func (tree *backwardTree) appendSuccessors(edges []roadgraph.EdgeID, edge roadgraph.EdgeID) []roadgraph.EdgeID {
	for next := tree.successors[edge]; next != endOfPath; next = tree.successors[next] {
		edges = append(edges, next)
	}
	return edges
}
