package routing

import (
	"math"

	"layby/internal/minheap"
	"layby/internal/roadgraph"
)

// edgeQueue is the priority queue of a search, in which no key is below that of the last edge popped.
// With an exact heuristic most keys equal it, and those edges bypass the heap.
type edgeQueue struct {
	heap      minheap.Heap
	lastKey   Cost
	tiedEdges []roadgraph.EdgeID
}

func (queue *edgeQueue) reset() {
	*queue = edgeQueue{heap: queue.heap[:0], tiedEdges: queue.tiedEdges[:0]}
}

func (queue *edgeQueue) push(key Cost, edge roadgraph.EdgeID) {
	if key == queue.lastKey {
		queue.tiedEdges = append(queue.tiedEdges, edge)
	} else {
		queue.heap.Push(int64(key), int32(edge))
	}
}

// getLowestKey exceeds every cost when the queue is empty.
func (queue *edgeQueue) getLowestKey() Cost {
	switch {
	case len(queue.tiedEdges) > 0:
		return queue.lastKey
	case len(queue.heap) > 0:
		return Cost(queue.heap[0].Key)
	default:
		return math.MaxInt64
	}
}

// peek returns the edge that pop would remove.
func (queue *edgeQueue) peek() roadgraph.EdgeID {
	if len(queue.tiedEdges) > 0 {
		return queue.tiedEdges[len(queue.tiedEdges)-1]
	}
	return roadgraph.EdgeID(queue.heap[0].Vertex)
}

// pop removes an edge with the lowest key.
func (queue *edgeQueue) pop() roadgraph.EdgeID {
	edge := queue.peek()
	if len(queue.tiedEdges) > 0 {
		queue.tiedEdges = queue.tiedEdges[:len(queue.tiedEdges)-1]
	} else {
		queue.lastKey = Cost(queue.heap.Pop().Key)
	}
	return edge
}
