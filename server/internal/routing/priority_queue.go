package routing

import "layby/internal/roadgraph"

type queueEntry struct {
	key  Cost
	edge roadgraph.EdgeID
}

// priorityQueue is a binary min-heap. container/heap would allocate for every entry and make an
// interface call for every comparison, in the innermost loop of the search.
type priorityQueue []queueEntry

func (queue *priorityQueue) push(entry queueEntry) {
	*queue = append(*queue, entry)
	queue.siftUp(len(*queue)-1, entry)
}

// pop removes the entry with the lowest key. It moves the gap at the root down to a leaf and fills
// it with the last entry, which takes one comparison per level instead of two.
func (queue *priorityQueue) pop() queueEntry {
	entries := *queue
	top, lastIndex := entries[0], len(entries)-1
	gap := 0
	for child := 1; child < lastIndex; child = 2*gap + 1 {
		child += toInt(entries[child+1].key < entries[child].key)
		entries[gap], gap = entries[child], child
	}
	entries.siftUp(gap, entries[lastIndex])
	*queue = entries[:lastIndex]
	return top
}

// siftUp stores entry at index gap, or above it as far as its key requires.
func (queue priorityQueue) siftUp(gap int, entry queueEntry) {
	for gap > 0 {
		parent := (gap - 1) / 2
		if queue[parent].key <= entry.key {
			break
		}
		queue[gap], gap = queue[parent], parent
	}
	queue[gap] = entry
}

// toInt compiles to no branch, which matters where the condition is unpredictable.
func toInt(condition bool) int {
	if condition {
		return 1
	}
	return 0
}
