package roadgraph_test

import (
	"bytes"
	"compress/gzip"
	"io"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/dev/testmap"
	"layby/internal/roadgraph"
	"layby/internal/routing"
)

const headerLength = 12

var townMap = testmap.Map{
	Sketch: `
		a-b---c-d p
		  e---f`,
	Ways:  map[string]string{"ab": "name=High Street", "bc": "bridge=yes", "cd": "", "bef": "highway=motorway", "fc": "highway=motorway_link"},
	Nodes: map[rune]string{'d': "amenity=parking"},
}

func encodeGraph(t testing.TB, graph *roadgraph.Graph) []byte {
	var file bytes.Buffer
	require.NoError(t, roadgraph.Write(&file, graph))
	return file.Bytes()
}

func TestReadReturnsTheWrittenGraph(t *testing.T) {
	graph := townMap.BuildGraph(t)

	decoded, err := roadgraph.Read(bytes.NewReader(encodeGraph(t, graph)))

	require.NoError(t, err)
	assert.Equal(t, graph, decoded)
}

func TestReadRejectsEveryTruncation(t *testing.T) {
	file := encodeGraph(t, townMap.BuildGraph(t))

	for length := range file {
		_, err := roadgraph.Read(bytes.NewReader(file[:length]))

		require.ErrorIs(t, err, roadgraph.ErrCorruptFile, "length %d", length)
	}
}

func TestReadRejectsAWrongChecksum(t *testing.T) {
	file := encodeGraph(t, townMap.BuildGraph(t))
	file[len(file)-8]++

	_, err := roadgraph.Read(bytes.NewReader(file))

	assert.ErrorIs(t, err, gzip.ErrChecksum)
}

func TestReadRejectsAnotherKindOfFile(t *testing.T) {
	_, err := roadgraph.Read(bytes.NewReader([]byte("<osm version='0.6'></osm>")))

	assert.ErrorIs(t, err, roadgraph.ErrCorruptFile)
}

func TestReadRejectsAnotherFormatVersion(t *testing.T) {
	file := encodeGraph(t, townMap.BuildGraph(t))
	file[headerLength-1]++

	_, err := roadgraph.Read(bytes.NewReader(file))

	assert.ErrorIs(t, err, roadgraph.ErrUnsupportedVersion)
}

func TestReadRejectsAnIndexOutOfRange(t *testing.T) {
	graph := townMap.BuildGraph(t)
	graph.Turns[3].To = roadgraph.EdgeID(len(graph.Edges))

	_, err := roadgraph.Read(bytes.NewReader(encodeGraph(t, graph)))

	assert.ErrorContains(t, err, "Turns[3]")
}

// FuzzRead mutates the payload behind a valid checksum. A graph that Read accepts must be searchable.
func FuzzRead(f *testing.F) {
	seedFile := encodeGraph(f, townMap.BuildGraph(f))
	decompressor, err := gzip.NewReader(bytes.NewReader(seedFile[headerLength:]))
	require.NoError(f, err)
	seedPayload, err := io.ReadAll(decompressor)
	require.NoError(f, err)
	f.Add(seedPayload)
	f.Add(seedPayload[:len(seedPayload)/2])
	compressor, err := gzip.NewWriterLevel(nil, gzip.NoCompression)
	require.NoError(f, err)

	f.Fuzz(func(t *testing.T, payload []byte) {
		file := bytes.NewBuffer(slices.Clone(seedFile[:headerLength]))
		compressor.Reset(file)
		_, err := compressor.Write(payload)
		require.NoError(t, err)
		require.NoError(t, compressor.Close())

		graph, err := roadgraph.Read(file)
		if err != nil {
			require.ErrorIs(t, err, roadgraph.ErrCorruptFile)
			return
		}
		routes, err := routing.NewRouter(graph).SearchRoutes(t.Context(), townMap.GetPoints("ad"), routing.Preferences{})
		require.NotEqual(t, err == nil, len(routes) == 0)
	})
}
