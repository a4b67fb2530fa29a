package osmimport_test

import (
	"bytes"
	"context"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/paulmach/osm"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/osmimport"
)

// oneStreetPath has a header block, a block of two nodes and a block of one way.
const oneStreetPath = "testdata/one_street.osm.pbf"

func scanContent(t *testing.T, content []byte) error {
	path := filepath.Join(t.TempDir(), "map.osm.pbf")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	_, err := osmimport.ScanFile(t.Context(), path, osmimport.Visitor{OnWay: func(*osm.Way) {}})
	return err
}

func readFile(t *testing.T, path string) []byte {
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	return content
}

func TestScanVisitsPBFObjectsInFileOrder(t *testing.T) {
	var ids []string

	_, err := osmimport.ScanFile(t.Context(), oneStreetPath, osmimport.Visitor{
		OnNode: func(node *osm.Node) { ids = append(ids, node.FeatureID().String()) },
		OnWay:  func(way *osm.Way) { ids = append(ids, way.FeatureID().String()) },
	})

	require.NoError(t, err)
	assert.Equal(t, []string{"node/1", "node/2", "way/1"}, ids)
}

func TestScanReturnsTheDataDate(t *testing.T) {
	header, err := osmimport.ScanFile(t.Context(), oneStreetPath, osmimport.Visitor{})

	require.NoError(t, err)
	assert.Equal(t, time.Date(2026, 3, 4, 5, 6, 7, 0, time.UTC), header.DataDate)
}

func TestScanNamesWhatIsWrongWithAFile(t *testing.T) {
	for content, expected := range map[string]error{
		"":                                    osmimport.ErrEmptyFile,
		"<html><body>Not found</body></html>": osmimport.ErrUnknownFormat,
		"BZh91AY&SY":                          osmimport.ErrUnknownFormat,
		`<osm><node id="1" lat="0" lon="0"/>`: osmimport.ErrTruncatedFile,
		`<osm><node id="one"/></osm>`:         osmimport.ErrCorruptFile,
	} {
		assert.ErrorIs(t, scanContent(t, []byte(content)), expected, content)
	}
}

func TestScanDetectsPBFTruncation(t *testing.T) {
	content := readFile(t, oneStreetPath)
	// A block is a 4-byte length, an 11-byte header with the type name at offset 2, and a body.
	lastBlockStart := bytes.LastIndex(content, []byte("OSMData")) - 6
	for name, length := range map[string]int{
		"in the header block":    20,
		"in a block's length":    lastBlockStart + 2,
		"after a block's length": lastBlockStart + 4,
		"after a block's header": lastBlockStart + 15,
		"in a block's body":      len(content) - 1,
	} {
		assert.ErrorIs(t, scanContent(t, content[:length]), osmimport.ErrTruncatedFile, name)
	}
}

func TestScanDetectsCorruptPBFBlock(t *testing.T) {
	content := readFile(t, oneStreetPath)
	content[len(content)-10]++

	assert.ErrorIs(t, scanContent(t, content), osmimport.ErrCorruptFile)
}

func TestScanReportsAMissingFile(t *testing.T) {
	_, err := osmimport.ScanFile(t.Context(), "missing.osm.pbf", osmimport.Visitor{})

	assert.ErrorIs(t, err, os.ErrNotExist)
}

func TestScanStopsWhenCanceled(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()

	_, err := osmimport.ScanFile(ctx, oneStreetPath, osmimport.Visitor{OnNode: func(*osm.Node) { cancel() }})

	assert.ErrorIs(t, err, context.Canceled)
}
