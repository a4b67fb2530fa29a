package geocoding

import (
	"context"
	"slices"

	"github.com/paulmach/orb"
)

// maxIgnoredTokenCount covers an ending such as "DC 20500, United States of America".
const maxIgnoredTokenCount = 8

// searchLoosely tries ever looser readings of q and returns the results of the first that has any.
func (s *Searcher) searchLoosely(ctx context.Context, q query, bias *orb.Point) ([]result, error) {
	corrected, err := s.addCorrections(ctx, q)
	if err != nil {
		return nil, err
	}
	if results, err := s.searchQuery(ctx, corrected, bias); err != nil || len(results) > 0 {
		return results, err
	}
	if results, err := s.searchWithoutEnding(ctx, corrected, bias); err != nil || len(results) > 0 {
		return results, err
	}
	return s.searchRespaced(ctx, q, bias)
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
		hasIgnoredWord := slices.ContainsFunc(q[length:], func(token queryToken) bool { return !hasDigit(token.text) })
		for _, result := range results {
			isAddress := result.hasHouseNumber && result.Precision != PrecisionStreet
			// A word straight after a name may continue it, and then the user means another place.
			mayContinueName := hasIgnoredWord && !q[length].isAfterComma && !result.endsInContext && (!isAddress || len(q[length].synonyms) > 0)
			if !result.isComplete || mayContinueName {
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

func (s *Searcher) searchRespaced(ctx context.Context, q query, bias *orb.Point) ([]result, error) {
	queries, err := s.listRespacedQueries(ctx, q)
	if err != nil {
		return nil, err
	}
	for _, respaced := range queries {
		if results, err := s.searchQuery(ctx, respaced, bias); err != nil || len(results) > 0 {
			return results, err
		}
	}
	return nil, nil
}
