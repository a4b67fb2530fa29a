package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/mapstore"
	"layby/internal/roadgraph"
)

func TestImportFlagsMayPrecedeAndFollowTheFile(t *testing.T) {
	options, err := parseImportArguments([]string{"-name", "Malta", "malta.osm.pbf", "--driving-side=left"})

	require.NoError(t, err)
	assert.Equal(t, mapstore.ImportOptions{Path: "malta.osm.pbf", Name: "Malta", DrivingSide: roadgraph.DrivingSideLeft}, options)
}

func TestImportNamesTheInvalidArgument(t *testing.T) {
	for expectedMessage, args := range map[string][]string{
		"missing argument FILE":       {},
		`unexpected argument "b.pbf"`: {"a.pbf", "b.pbf"},
		`left or right, not "middle"`: {"-driving-side", "middle", "a.pbf"},
	} {
		_, err := parseImportArguments(args)

		assert.ErrorContains(t, err, expectedMessage)
	}
}
