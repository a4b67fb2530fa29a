// Package mapstore imports a map and keeps the current one in memory. The row of the maps table says
// which graph file is current, so one commit switches the graph and the places for every replica.
package mapstore

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"layby/internal/apperror"
	"layby/internal/practice"
	"layby/internal/routing"
)

// Metadata is the row of the maps table.
type Metadata struct {
	ID   uuid.UUID
	Name string
	// DataDate is nil when the extract does not state it.
	DataDate *time.Time
	// SourceChecksum is the SHA-256 of the extract.
	SourceChecksum string
}

// TableName implements GORM's Tabler.
func (Metadata) TableName() string { return "maps" }

// Map is a loaded map. It never changes, so a request may keep it across a replacement.
type Map struct {
	Metadata
	Router     *routing.Router
	LoopFinder *practice.Finder
}

// Store holds the current map of one replica.
type Store struct {
	db           *gorm.DB
	files        graphFiles
	current      atomic.Pointer[Map]
	refreshMutex sync.Mutex
}

// New returns a Store that has no map until Refresh loads one.
func New(db *gorm.DB, dataDir string) *Store {
	return &Store{db: db, files: newGraphFiles(dataDir)}
}

// GetCurrent returns the loaded map, or the error MapUnavailable. It does not use the database.
func (s *Store) GetCurrent() (*Map, error) {
	if current := s.current.Load(); current != nil {
		return current, nil
	}
	return nil, apperror.New(apperror.MapUnavailable, "no map is loaded")
}

// Refresh loads the imported map unless it is loaded already. On failure the previous map stays.
func (s *Store) Refresh(ctx context.Context) error {
	s.refreshMutex.Lock()
	defer s.refreshMutex.Unlock()

	metadata, err := findMetadata(s.db.WithContext(ctx))
	if err != nil || metadata == nil {
		return err
	}
	if current := s.current.Load(); current != nil && current.ID == metadata.ID {
		return nil
	}
	graph, err := s.files.readGraph(metadata.ID)
	if err != nil {
		return err
	}
	router := routing.NewRouter(graph)
	s.current.Store(&Map{Metadata: *metadata, Router: router, LoopFinder: practice.NewFinder(router)})
	return nil
}

// Watch calls Refresh every interval until ctx is cancelled.
func (s *Store) Watch(ctx context.Context, interval time.Duration, logger *slog.Logger) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(interval):
			if err := s.Refresh(ctx); err != nil && ctx.Err() == nil {
				logger.Warn("map refresh failed", "error", err)
			}
		}
	}
}

// CheckReady returns an error when the database does not answer, or when a map is imported and none is loaded.
func (s *Store) CheckReady(ctx context.Context) error {
	metadata, err := findMetadata(s.db.WithContext(ctx))
	if err != nil || metadata == nil {
		return err
	}
	_, err = s.GetCurrent()
	return err
}

// findMetadata returns nil when no map has been imported.
func findMetadata(db *gorm.DB) (*Metadata, error) {
	var rows []Metadata
	if err := db.Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("read map metadata: %w", err)
	}
	if len(rows) == 0 {
		return nil, nil
	}
	return &rows[0], nil
}
