package mapstore

import (
	"bufio"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/google/uuid"

	"layby/internal/roadgraph"
)

const graphFileExtension = ".graph"

// graphFiles stores one road graph per map id.
type graphFiles struct {
	directory string
}

func newGraphFiles(dataDir string) graphFiles {
	return graphFiles{directory: filepath.Join(dataDir, "maps")}
}

func (f graphFiles) getPath(mapID uuid.UUID) string {
	return filepath.Join(f.directory, mapID.String()+graphFileExtension)
}

func (f graphFiles) readGraph(mapID uuid.UUID) (*roadgraph.Graph, error) {
	file, err := os.Open(f.getPath(mapID))
	if err != nil {
		return nil, fmt.Errorf("%w; DATA_DIR must be the directory that `layby import-map` wrote to", err)
	}
	defer file.Close()
	graph, err := roadgraph.Read(bufio.NewReader(file))
	if err != nil {
		return nil, fmt.Errorf("read %s: %w", file.Name(), err)
	}
	return graph, nil
}

// writeGraph returns once the file is on disk, so that a committed map id always has its graph.
func (f graphFiles) writeGraph(mapID uuid.UUID, graph *roadgraph.Graph) error {
	if err := os.MkdirAll(f.directory, 0o755); err != nil {
		return err
	}
	file, err := os.Create(f.getPath(mapID))
	if err != nil {
		return err
	}
	writer := bufio.NewWriter(file)
	return errors.Join(roadgraph.Write(writer, graph), writer.Flush(), file.Sync(), file.Close())
}

// removeOtherGraphs removes every graph file but that of keptID.
func (f graphFiles) removeOtherGraphs(keptID uuid.UUID) error {
	fileNames, err := fs.Glob(os.DirFS(f.directory), "*"+graphFileExtension)
	for _, fileName := range fileNames {
		if path := filepath.Join(f.directory, fileName); path != f.getPath(keptID) {
			err = errors.Join(err, os.Remove(path))
		}
	}
	return err
}
