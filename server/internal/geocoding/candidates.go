package geocoding

import (
	"context"
	"fmt"

	"github.com/paulmach/orb"
)

const maxCandidateCount = 200

// candidate is a row of places, joined to the address with the query's house number if there is one.
type candidate struct {
	Kind          placeKind
	Label         string
	Lat, Lng      float64
	Names         string
	OwnContext    string
	NearbyContext string

	AddressLabel           string
	AddressLat, AddressLng float64
}

// The order only decides which rows survive the limit; rankCandidates gives the final one.
const candidatesSQL = `
	SELECT p.kind, p.label, p.lat, p.lng, p.names,
		coalesce(a.own_context, p.own_context) AS own_context,
		p.own_context || ' ' || p.nearby_context AS nearby_context,
		a.label AS address_label, a.lat AS address_lat, a.lng AS address_lng
	FROM places p
	LEFT JOIN addresses a ON a.street_id = p.id AND a.house_number = nullif(@houseNumber, '')
	WHERE p.terms @@ CAST(@allTokens AS tsquery) AND p.name_terms @@ CAST(@anyToken AS tsquery)
	ORDER BY a.label IS NULL, NOT p.name_terms @@ CAST(@allTokens AS tsquery), p.name_token_count,
		point(p.lng, p.lat) <-> point(@biasLng, @biasLat), p.id
	LIMIT @limit`

func (s *Searcher) findCandidates(ctx context.Context, q query, bias *orb.Point) ([]candidate, error) {
	parameters := map[string]any{
		"houseNumber": q.getHouseNumber(),
		"allTokens":   q.formatTSQuery("&"),
		"anyToken":    q.formatTSQuery("|"),
		"biasLng":     nil,
		"biasLat":     nil,
		"limit":       maxCandidateCount,
	}
	if bias != nil {
		parameters["biasLng"], parameters["biasLat"] = bias.Lon(), bias.Lat()
	}
	var candidates []candidate
	if err := s.db.WithContext(ctx).Raw(candidatesSQL, parameters).Find(&candidates).Error; err != nil {
		return nil, fmt.Errorf("find place candidates: %w", err)
	}
	return candidates, nil
}
