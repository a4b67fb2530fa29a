package geocoding

import (
	"cmp"
	"math"
	"slices"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
)

const (
	maxResultCount = 8
	// distanceCost is added each time the distance from the bias location doubles, from biasScaleM up.
	distanceCost = 0.12
	biasScaleM   = 500
	// settlementBonus makes a town's whole name mean the town, rather than a station or a hotel named after it.
	settlementBonus = 0.25
	// Results with one title within these distances are one place that is mapped more than once.
	duplicateDistanceM       = 150
	duplicateStreetDistanceM = 1000
	maxLocalityDiameterM     = 5000
)

// kindCosts order otherwise equal matches.
var kindCosts = map[placeKind]float64{kindSettlement: 0, kindLandmark: 0.005, kindStreet: 0.01}

type result struct {
	Place
	match
}

// rankCandidates returns the candidates that match q, best first.
func rankCandidates(q query, candidates []candidate, bias *orb.Point) []result {
	var results []result
	for _, c := range candidates {
		m, isMatch := matchCandidate(q, c)
		if !isMatch {
			continue
		}
		place := buildPlace(c, m)
		m.cost += kindCosts[c.Kind]
		if c.Kind == kindSettlement && m.isComplete {
			m.cost -= settlementBonus
		}
		if bias != nil {
			m.cost += distanceCost * math.Log2(1+geo.Distance(*bias, place.Point)/biasScaleM)
		}
		results = append(results, result{place, m})
	}
	slices.SortStableFunc(results, func(a, b result) int { return cmp.Compare(a.cost, b.cost) })
	return results
}

func buildPlace(c candidate, m match) Place {
	place := Place{Label: c.Label, Point: orb.Point{c.Lng, c.Lat}, Precision: PrecisionExact}
	if m.correctionCount > 0 {
		place.Precision = PrecisionFuzzy
	}
	if m.hasHouseNumber && c.AddressLabel != "" {
		place.Label, place.Point = c.AddressLabel, orb.Point{c.AddressLng, c.AddressLat}
	} else if c.Kind == kindStreet {
		place.Precision = PrecisionStreet
	}
	return place
}

// selectDistinct returns the first maxResultCount results that do not repeat an earlier one.
func selectDistinct(results []result) []result {
	var distinct []result
	for _, current := range results {
		if len(distinct) < maxResultCount && !slices.ContainsFunc(distinct, current.isDuplicateOf) {
			distinct = append(distinct, current)
		}
	}
	return distinct
}

func (r result) isDuplicateOf(other result) bool {
	distanceM := geo.Distance(r.Point, other.Point)
	isSameStreet := r.Precision == PrecisionStreet && (distanceM < duplicateStreetDistanceM ||
		distanceM < maxLocalityDiameterM && (hasEveryToken(r.Label, other.Label) || hasEveryToken(other.Label, r.Label)))
	return (distanceM < duplicateDistanceM || isSameStreet) && slices.Equal(tokenizeTitle(r.Label), tokenizeTitle(other.Label))
}

// hasEveryToken recognises two spellings of one locality, such as "Washington DC" and "Washington".
func hasEveryToken(label, shorterLabel string) bool {
	tokens := tokenizeText(label)
	return !slices.ContainsFunc(tokenizeText(shorterLabel), func(token string) bool { return !slices.Contains(tokens, token) })
}

func tokenizeTitle(label string) []string {
	title, _, _ := strings.Cut(label, ",")
	return tokenizeText(title)
}
