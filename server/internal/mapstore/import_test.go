package mapstore_test

import (
	"os"
	"path/filepath"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"layby/dev/testdatabase"
	"layby/dev/testmap"
	"layby/internal/apperror"
	"layby/internal/geocoding"
	"layby/internal/mapstore"
	"layby/internal/osmimport"
	"layby/internal/roadgraph"
)

type fixture struct {
	*mapstore.Store
	db      *gorm.DB
	dataDir string
}

// newFixture returns a store into which the map "Oak" has been imported.
func newFixture(t *testing.T) fixture {
	db, dataDir := testdatabase.Open(t), t.TempDir()
	f := fixture{mapstore.New(db, dataDir), db, dataDir}
	require.NoError(t, f.importMap(t, "Oak"))
	return f
}

// writeMap writes a map of one street, which has the map's name.
func writeMap(t *testing.T, name string) string {
	return testmap.Map{Sketch: "a---b", Ways: map[string]string{"ab": "name=" + name + " Street"}}.WriteFile(t)
}

func (f fixture) importMap(t *testing.T, name string) error {
	_, err := f.Import(t.Context(), mapstore.ImportOptions{Path: writeMap(t, name), Name: name})
	return err
}

// loadMapName starts a new replica, checks that its graph file and places belong to one map, and returns that map's name.
func (f fixture) loadMapName(t *testing.T) string {
	t.Helper()
	replica := mapstore.New(f.db, f.dataDir)
	require.NoError(t, replica.Refresh(t.Context()))
	current, err := replica.GetCurrent()
	require.NoError(t, err)
	files, err := os.ReadDir(filepath.Join(f.dataDir, "maps"))
	require.NoError(t, err)
	require.Len(t, files, 1)
	places, err := geocoding.NewSearcher(f.db).SearchPlaces(t.Context(), "Street", nil)
	require.NoError(t, err)
	require.Len(t, places, 1)
	require.Equal(t, current.Name+" Street", places[0].Label)
	return current.Name
}

func TestImportReplacesTheGraphAndThePlaces(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, f.importMap(t, "Elm"))

	assert.Equal(t, "Elm", f.loadMapName(t))
}

func TestImportOfABadFileLeavesTheOldMap(t *testing.T) {
	f := newFixture(t)
	valid, err := os.ReadFile(writeMap(t, "Elm"))
	require.NoError(t, err)
	for content, expectedError := range map[string]error{
		"":                           osmimport.ErrEmptyFile,
		"<html>Not found</html>":     osmimport.ErrUnknownFormat,
		string(valid[:len(valid)-8]): osmimport.ErrTruncatedFile,
		"<osm></osm>":                osmimport.ErrNoRoads,
	} {
		path := filepath.Join(t.TempDir(), "map.osm.pbf")
		require.NoError(t, os.WriteFile(path, []byte(content), 0o600))

		_, err := f.Import(t.Context(), mapstore.ImportOptions{Path: path})

		assert.ErrorIs(t, err, expectedError)
		assert.Equal(t, "Oak", f.loadMapName(t))
	}
}

func TestImportThatFailsAtItsLastStatementLeavesTheOldMap(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.db.Exec("ALTER TABLE maps ADD CHECK (name <> 'Elm')").Error)

	require.Error(t, f.importMap(t, "Elm"))

	assert.Equal(t, "Oak", f.loadMapName(t))
}

func TestConcurrentImportsLeaveOneWholeMap(t *testing.T) {
	f := newFixture(t)
	names := []string{"Elm", "Ash", "Yew"}

	var group sync.WaitGroup
	for _, name := range names {
		group.Go(func() { assert.NoError(t, f.importMap(t, name)) })
	}
	group.Wait()

	assert.Contains(t, names, f.loadMapName(t))
}

func TestImportNamesTheMapAfterItsFile(t *testing.T) {
	path := filepath.Join(t.TempDir(), "rhode-island-latest.osm.pbf")
	require.NoError(t, os.Rename(writeMap(t, "Elm"), path))

	summary, err := newFixture(t).Import(t.Context(), mapstore.ImportOptions{Path: path})

	require.NoError(t, err)
	assert.Equal(t, "Rhode Island", summary.Name)
}

func TestImportUsesTheGivenDrivingSide(t *testing.T) {
	summary, err := newFixture(t).Import(t.Context(), mapstore.ImportOptions{Path: writeMap(t, "Elm"), DrivingSide: roadgraph.DrivingSideLeft})

	require.NoError(t, err)
	assert.Equal(t, roadgraph.DrivingSideLeft, summary.DrivingSide)
}

func TestReplicaWithoutTheGraphFileIsNotReady(t *testing.T) {
	replica := mapstore.New(newFixture(t).db, t.TempDir())

	require.ErrorContains(t, replica.Refresh(t.Context()), "DATA_DIR")

	assert.True(t, apperror.HasCode(replica.CheckReady(t.Context()), apperror.MapUnavailable))
}
