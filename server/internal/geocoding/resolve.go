package geocoding

import (
	"context"
	"slices"

	"github.com/paulmach/orb/geo"

	"layby/internal/apperror"
)

const (
	// Two matches are equally good when their costs differ by less than ambiguousCostDifference.
	ambiguousCostDifference = 0.2
	// Equally good matches within ambiguousDistanceM of each other lead to the same route.
	ambiguousDistanceM = 300
)

// ResolvePlace returns the one place that text means, or the error PlaceNotFound or PlaceAmbiguous for field.
func (s *Searcher) ResolvePlace(ctx context.Context, text, field string) (Place, error) {
	results, err := s.searchText(ctx, text, nil)
	if err != nil {
		return Place{}, err
	}
	results = selectDistinct(results)
	if len(results) == 0 {
		return Place{}, apperror.New(apperror.PlaceNotFound, "%s.label matches no place", field).WithField(field)
	}
	if slices.ContainsFunc(results[1:], results[0].isAmbiguousWith) {
		return Place{}, apperror.New(apperror.PlaceAmbiguous, "%s.label matches several places", field).WithField(field)
	}
	return results[0].Place, nil
}

// isAmbiguousWith reports whether the user could as well mean other, which ranks lower. Part of a
// name is no evidence for the shorter of two names, so costs count only for a complete match.
func (r result) isAmbiguousWith(other result) bool {
	if geo.Distance(r.Point, other.Point) < ambiguousDistanceM {
		return false
	}
	return other.cost-r.cost < ambiguousCostDifference || (!r.isComplete && other.Precision == r.Precision)
}
