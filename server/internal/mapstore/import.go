package mapstore

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"layby/internal/geocoding"
	"layby/internal/osmimport"
	"layby/internal/roadgraph"
)

// ImportOptions describe one import. Only Path is required.
type ImportOptions struct {
	// Path is an .osm.pbf or OSM XML file.
	Path string
	// Name is shown to users as the covered area. The default is derived from Path.
	Name string
	// DrivingSide overrides the side that the extract's roundabouts imply.
	DrivingSide roadgraph.DrivingSide
	// OnProgress receives the current stage and the fraction of the whole import that is done.
	OnProgress func(stage string, fraction float64)
}

// ImportSummary describes an imported map.
type ImportSummary struct {
	Name         string
	DrivingSide  roadgraph.DrivingSide
	SegmentCount int
	PlaceCount   int
}

// Import replaces the stored map with the extract at options.Path. A failure before the commit changes nothing.
func (s *Store) Import(ctx context.Context, options ImportOptions) (ImportSummary, error) {
	checksum, err := ComputeChecksum(options.Path)
	if err != nil {
		return ImportSummary{}, err
	}
	graph, err := osmimport.BuildGraph(ctx, options.Path, osmimport.Options{
		DrivingSide: options.DrivingSide,
		OnProgress:  func(fraction float64) { options.reportProgress("Reading roads", 0.4*fraction) },
	})
	if err != nil {
		return ImportSummary{}, err
	}
	index, err := geocoding.BuildIndex(ctx, options.Path, func(fraction float64) {
		options.reportProgress("Reading places", 0.4+0.3*fraction)
	})
	if err != nil {
		return ImportSummary{}, err
	}

	options.reportProgress("Saving", 0.7)
	metadata := Metadata{ID: uuid.New(), Name: cmp.Or(options.Name, deriveName(options.Path)), SourceChecksum: checksum}
	if !graph.DataDate.IsZero() {
		metadata.DataDate = &graph.DataDate
	}
	if err := errors.Join(s.replaceMap(ctx, metadata, graph, index), s.removeUnusedGraphs(context.WithoutCancel(ctx))); err != nil {
		return ImportSummary{}, err
	}
	options.reportProgress("Saving", 1)
	return ImportSummary{metadata.Name, graph.DrivingSide, len(graph.Segments), index.CountPlaces()}, nil
}

func (options ImportOptions) reportProgress(stage string, fraction float64) {
	if options.OnProgress != nil {
		options.OnProgress(stage, fraction)
	}
}

func (s *Store) replaceMap(ctx context.Context, metadata Metadata, graph *roadgraph.Graph, index *geocoding.Index) error {
	return s.runExclusively(ctx, func(tx *gorm.DB) error {
		if err := s.files.writeGraph(metadata.ID, graph); err != nil {
			return fmt.Errorf("write the road graph under DATA_DIR: %w", err)
		}
		if err := geocoding.ReplaceIndex(tx, index); err != nil {
			return err
		}
		if err := tx.Exec("DELETE FROM maps").Error; err != nil {
			return err
		}
		return tx.Create(&metadata).Error
	})
}

// removeUnusedGraphs asks the database which graph to keep, because a commit that reported an error may have succeeded.
func (s *Store) removeUnusedGraphs(ctx context.Context) error {
	err := s.runExclusively(ctx, func(tx *gorm.DB) error {
		var current Metadata
		if err := tx.Find(&current).Error; err != nil {
			return err
		}
		return s.files.removeOtherGraphs(current.ID)
	})
	if err != nil {
		return fmt.Errorf("remove unused road graphs: %w", err)
	}
	return nil
}

// runExclusively runs operation in a transaction whose lock blocks other imports but no reader.
func (s *Store) runExclusively(ctx context.Context, operation func(tx *gorm.DB) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("LOCK TABLE maps IN EXCLUSIVE MODE").Error; err != nil {
			return err
		}
		return operation(tx)
	})
}
