// Package geocoding extracts places from OpenStreetMap, stores them in PostgreSQL and finds them by typed text.
// No error of this package contains the text of a query.
package geocoding

import (
	"context"
	"fmt"
	"time"

	"github.com/paulmach/orb"
	"gorm.io/gorm"
)

const searchTimeout = 5 * time.Second

// Precision says how closely a Place matches the query.
type Precision string

const (
	PrecisionExact Precision = "exact"
	// PrecisionFuzzy means that a word was corrected, or that the query's locality was not recognised.
	PrecisionFuzzy Precision = "fuzzy"
	// PrecisionStreet means a point on the street, with no house number.
	PrecisionStreet Precision = "street"
)

// Place is a search result. The part of Label before the first comma is its title.
type Place struct {
	Label     string
	Point     orb.Point
	Precision Precision
}

// Searcher searches the places of the imported map.
type Searcher struct {
	db *gorm.DB
}

// NewSearcher returns a Searcher that reads db.
func NewSearcher(db *gorm.DB) *Searcher {
	return &Searcher{db: db}
}

// SearchPlaces returns the places that match text, best first. Places near bias, which may be nil, rank higher.
func (s *Searcher) SearchPlaces(ctx context.Context, text string, bias *orb.Point) ([]Place, error) {
	results, err := s.searchText(ctx, text, bias)
	if err != nil {
		return nil, err
	}
	var places []Place
	for _, result := range selectDistinct(results) {
		places = append(places, result.Place)
	}
	return places, nil
}

func (s *Searcher) searchText(ctx context.Context, text string, bias *orb.Point) ([]result, error) {
	if point, isCoordinates := parseCoordinates(text); isCoordinates {
		label := fmt.Sprintf("%.5f %.5f", point.Lat(), point.Lon())
		return []result{{Place: Place{Label: label, Point: point, Precision: PrecisionExact}}}, nil
	}
	q := parseQuery(text)
	if len(q) == 0 {
		return nil, nil
	}
	ctx, cancel := context.WithTimeout(ctx, searchTimeout)
	defer cancel()
	if results, err := s.searchQuery(ctx, q, bias); err != nil || len(results) > 0 {
		return results, err
	}
	return s.searchLoosely(ctx, q, bias)
}

func (s *Searcher) searchQuery(ctx context.Context, q query, bias *orb.Point) ([]result, error) {
	candidates, err := s.findCandidates(ctx, q, bias)
	return rankCandidates(q, candidates, bias), err
}
