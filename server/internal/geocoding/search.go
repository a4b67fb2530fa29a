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

const (
	searchTimeout = 5 * time.Second
	// maxIgnoredTokenCount covers an ending such as "DC 20500, United States of America".
	maxIgnoredTokenCount = 8
)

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

// searchText tries ever looser readings of text and returns the results of the first that has any.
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
	q, err := s.addCorrections(ctx, q)
	if err != nil {
		return nil, err
	}
	if results, err := s.searchQuery(ctx, q, bias); err != nil || len(results) > 0 {
		return results, err
	}
	return s.searchWithoutEnding(ctx, q, bias)
}

func (s *Searcher) searchQuery(ctx context.Context, q query, bias *orb.Point) ([]result, error) {
	candidates, err := s.findCandidates(ctx, q, bias)
	return rankCandidates(q, candidates, bias), err
}

// searchWithoutEnding ignores the last tokens of q, since a pasted address often ends in a state,
// postcode or country that the map lacks. The rest must have a whole name. Unless it also has a
// locality that fits, the user may mean another town, so the match is not exact.
func (s *Searcher) searchWithoutEnding(ctx context.Context, q query, bias *orb.Point) ([]result, error) {
	var accepted []result
	for length := len(q) - 1; length >= max(1, len(q)-maxIgnoredTokenCount) && len(accepted) == 0; length-- {
		results, err := s.searchQuery(ctx, q[:length], bias)
		if err != nil {
			return nil, err
		}
		isEndingSeparate := q[length].isAfterComma || hasDigit(q[length].text)
		for _, result := range results {
			if !result.isComplete || !(result.endsInContext || isEndingSeparate) {
				continue
			}
			if !result.endsInContext && result.Precision == PrecisionExact {
				result.Precision = PrecisionFuzzy
			}
			accepted = append(accepted, result)
		}
	}
	return accepted, nil
}
