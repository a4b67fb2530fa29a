// Package osmimport reads OpenStreetMap extracts and builds the road graph from them.
package osmimport

import (
	"context"
	"fmt"
	"os"
	"runtime"
	"time"

	"github.com/paulmach/osm"
	"github.com/paulmach/osm/osmpbf"
	"github.com/paulmach/osm/osmxml"
)

const objectsPerProgressReport = 8192

// Visitor receives the objects of an extract in file order, on the goroutine that called ScanFile.
// Every callback is optional; a PBF scan skips decoding the object types that have none.
type Visitor struct {
	OnNode     func(*osm.Node)
	OnWay      func(*osm.Way)
	OnRelation func(*osm.Relation)
	// OnProgress receives the fraction of the file read so far, from 0 to 1.
	OnProgress func(fraction float64)
}

// Header is the metadata of an extract.
type Header struct {
	// DataDate is the PBF replication timestamp, or the zero time when the file has none.
	DataDate time.Time
}

// ScanFile reads the .osm.pbf or OSM XML file at path once. The format is detected from the content.
// A bad file gives an error that wraps ErrEmptyFile, ErrUnknownFormat, ErrTruncatedFile or ErrCorruptFile.
func ScanFile(ctx context.Context, path string, visitor Visitor) (Header, error) {
	file, err := os.Open(path)
	if err != nil {
		return Header{}, fmt.Errorf("open map file: %w", err)
	}
	defer file.Close()

	header, err := scanOpenFile(ctx, file, visitor)
	if ctx.Err() != nil {
		return Header{}, ctx.Err()
	}
	if err != nil {
		return Header{}, fmt.Errorf("read map file %s: %w", path, err)
	}
	return header, nil
}

func scanOpenFile(ctx context.Context, file *os.File, visitor Visitor) (Header, error) {
	format, err := detectFormat(file)
	if err != nil {
		return Header{}, err
	}
	reader, err := newProgressReader(file)
	if err != nil {
		return Header{}, err
	}
	if format == formatXML {
		scanner := osmxml.New(ctx, reader)
		defer scanner.Close()
		return Header{}, visitObjects(scanner, reader, visitor)
	}

	scanner := osmpbf.New(ctx, pbfBlockReader{reader}, runtime.GOMAXPROCS(0))
	defer scanner.Close()
	scanner.SkipNodes = visitor.OnNode == nil
	scanner.SkipWays = visitor.OnWay == nil
	scanner.SkipRelations = visitor.OnRelation == nil
	pbfHeader, err := scanner.Header()
	if err != nil {
		return Header{}, classifyDecodeError(err)
	}
	if pbfHeader == nil {
		return Header{}, ErrUnknownFormat
	}
	return Header{DataDate: pbfHeader.ReplicationTimestamp}, visitObjects(scanner, reader, visitor)
}

func visitObjects(scanner osm.Scanner, reader *progressReader, visitor Visitor) error {
	for objectCount := 0; scanner.Scan(); objectCount++ {
		switch object := scanner.Object().(type) {
		case *osm.Node:
			callIfSet(visitor.OnNode, object)
		case *osm.Way:
			callIfSet(visitor.OnWay, object)
		case *osm.Relation:
			callIfSet(visitor.OnRelation, object)
		}
		if objectCount%objectsPerProgressReport == 0 {
			callIfSet(visitor.OnProgress, reader.getFraction())
		}
	}
	if err := scanner.Err(); err != nil {
		return classifyDecodeError(err)
	}
	callIfSet(visitor.OnProgress, 1)
	return nil
}

func callIfSet[T any](callback func(T), value T) {
	if callback != nil {
		callback(value)
	}
}
