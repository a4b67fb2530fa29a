package syncstore

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestMergeMatchesTheSharedVectorsInBothOrders(t *testing.T) {
	content, err := os.ReadFile("../../testdata/merge-vectors.json")
	require.NoError(t, err)
	var vectors []struct {
		Name                    string
		Local, Remote, Expected Record
	}
	require.NoError(t, json.Unmarshal(content, &vectors))
	require.NotEmpty(t, vectors)

	for _, vector := range vectors {
		t.Run(vector.Name, func(t *testing.T) {
			assert.Equal(t, vector.Expected, mergeRecords(vector.Local, vector.Remote))
			assert.Equal(t, vector.Expected, mergeRecords(vector.Remote, vector.Local))
		})
	}
}
