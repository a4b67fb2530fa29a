package roadgraph

import (
	"compress/gzip"
	"encoding/binary"
	"encoding/gob"
	"errors"
	"fmt"
	"io"
)

// formatVersion changes whenever a field of Graph changes its type or meaning.
const formatVersion = 2

var fileMagic = [8]byte{'L', 'A', 'Y', 'B', 'Y', 'M', 'A', 'P'}

// Errors that Read wraps.
var (
	ErrCorruptFile        = errors.New("road graph file is corrupt")
	ErrUnsupportedVersion = errors.New("road graph file has an unsupported format version")
)

// fileHeader precedes the payload, which is the gob encoding of the Graph, compressed with gzip.
type fileHeader struct {
	Magic   [8]byte
	Version uint32
}

// Write encodes graph in the current format version.
func Write(writer io.Writer, graph *Graph) error {
	if err := binary.Write(writer, binary.BigEndian, fileHeader{fileMagic, formatVersion}); err != nil {
		return fmt.Errorf("write road graph header: %w", err)
	}
	compressor, err := gzip.NewWriterLevel(writer, gzip.BestSpeed)
	if err != nil {
		return fmt.Errorf("create road graph compressor: %w", err)
	}
	if err := errors.Join(gob.NewEncoder(compressor).Encode(graph), compressor.Close()); err != nil {
		return fmt.Errorf("write road graph payload: %w", err)
	}
	return nil
}

// Read decodes a graph that Write encoded, and verifies its checksum and every index in it.
func Read(reader io.Reader) (*Graph, error) {
	var header fileHeader
	if err := binary.Read(reader, binary.BigEndian, &header); err != nil {
		return nil, fmt.Errorf("%w: read header: %w", ErrCorruptFile, err)
	}
	if header.Magic != fileMagic {
		return nil, fmt.Errorf("%w: magic is %q, expected %q", ErrCorruptFile, header.Magic, fileMagic)
	}
	if header.Version != formatVersion {
		return nil, fmt.Errorf("%w: got %d, expected %d; import the map again", ErrUnsupportedVersion, header.Version, formatVersion)
	}
	graph, err := readPayload(reader)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrCorruptFile, err)
	}
	return graph, nil
}

func readPayload(reader io.Reader) (*Graph, error) {
	decompressor, err := gzip.NewReader(reader)
	if err != nil {
		return nil, err
	}
	var graph Graph
	if err := gob.NewDecoder(decompressor).Decode(&graph); err != nil {
		return nil, err
	}
	// gzip verifies its checksum only at the end of the stream.
	if _, err := io.Copy(io.Discard, decompressor); err != nil {
		return nil, err
	}
	return &graph, graph.validate()
}
