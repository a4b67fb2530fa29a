// Package minheap is the priority queue of the shortest-path searches. container/heap would allocate
// for every entry and make an interface call for every comparison, in their innermost loop.
package minheap

// Entry is a vertex of a graph with its priority.
type Entry struct {
	Key    int64
	Vertex int32
}

// Heap is a binary heap with the lowest key at index 0.
type Heap []Entry

// Push adds an entry.
func (heap *Heap) Push(key int64, vertex int32) {
	*heap = append(*heap, Entry{})
	heap.siftUp(len(*heap)-1, Entry{key, vertex})
}

// Pop removes the entry with the lowest key. It moves the gap at the root down to a leaf and fills
// it with the last entry, which takes one comparison per level instead of two.
func (heap *Heap) Pop() Entry {
	entries := *heap
	top, lastIndex := entries[0], len(entries)-1
	gap := 0
	for child := 1; child < lastIndex; child = 2*gap + 1 {
		child += toInt(entries[child+1].Key < entries[child].Key)
		entries[gap], gap = entries[child], child
	}
	entries.siftUp(gap, entries[lastIndex])
	*heap = entries[:lastIndex]
	return top
}

// siftUp stores entry at index gap, or above it as far as its key requires.
func (heap Heap) siftUp(gap int, entry Entry) {
	for gap > 0 {
		parent := (gap - 1) / 2
		if heap[parent].Key <= entry.Key {
			break
		}
		heap[gap], gap = heap[parent], parent
	}
	heap[gap] = entry
}

// toInt compiles to no branch, which matters where the condition is unpredictable.
func toInt(condition bool) int {
	if condition {
		return 1
	}
	return 0
}
