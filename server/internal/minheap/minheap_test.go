package minheap_test

import (
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"layby/internal/minheap"
)

func TestPopReturnsTheLowestKeyAmongInterleavedPushes(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 0))
	var heap minheap.Heap
	var keys []int64
	for range 5000 {
		if len(keys) == 0 || random.IntN(2) == 0 {
			key := random.Int64N(100)
			heap.Push(key, int32(-key))
			keys = append(keys, key)
			continue
		}
		slices.Sort(keys)
		require.Equal(t, minheap.Entry{Key: keys[0], Vertex: int32(-keys[0])}, heap.Pop())
		keys = keys[1:]
	}
}
