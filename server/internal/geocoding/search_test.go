package geocoding_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/geocoding"
)

type searchCase struct{ title, query, expectedLabel string }

func assertBestPlaces(t *testing.T, expectedPrecision geocoding.Precision, cases []searchCase) {
	searcher := importTwoTowns(t)
	for _, c := range cases {
		t.Run(c.title, func(t *testing.T) {
			place := findBestPlace(t, searcher, c.query)

			assert.Equal(t, c.expectedLabel, place.Label)
			assert.Equal(t, expectedPrecision, place.Precision)
		})
	}
}

func TestSearchFindsAnAddressAsPeopleTypeIt(t *testing.T) {
	const avenueLabel = "200 Massachusetts Avenue Northwest, Ashford"
	assertBestPlaces(t, geocoding.PrecisionExact, []searchCase{
		{"upper case", "3 ORCHARD LANE", "3 Orchard Lane, Ashford"},
		{"stray separators", " 3 ,  Orchard\u00a0Lane,\n", "3 Orchard Lane, Ashford"},
		{"full-width characters", "３ Ｏrchard Lane", "3 Orchard Lane, Ashford"},
		{"no accents", "76 triq il hgejjeg", "76 Triq il-Ħġejjeġ, Ashford"},
		{"abbreviations", "200 Massachusetts Ave. N.W.", avenueLabel},
		{"split compass point", "200 Massachusetts Avenue North West", avenueLabel},
		{"missing space", "3 OrchardLane", "3 Orchard Lane, Ashford"},
		{"prefix", "200 Massach", avenueLabel},
		{"number after the street", "Orchard Lane 3", "3 Orchard Lane, Ashford"},
		{"number with a letter", "58a Mill Street", "58A Mill Street, Ashford"},
		{"number range", "20-22 Mill Street", "20-22 Mill Street, Ashford"},
		{"one number of a range", "22 Mill Street", "20-22 Mill Street, Ashford"},
		{"ordinal without its suffix", "17 17 St NW", "17 17th Street Northwest, Ashford"},
		{"apartment", "Flat 2, 3 Orchard Lane", "3 Orchard Lane, Ashford"},
		{"apartment after a number sign", "#2 3 Orchard Lane", "3 Orchard Lane, Ashford"},
		{"house number after a number sign", "#17 17 St", "17 17th Street Northwest, Ashford"},
		{"ordinal as a word", "17 Seventeenth Street NW", "17 17th Street Northwest, Ashford"},
		{"town", "14 Mill Street Brayton", "14 Mill Street, Brayton"},
		{"district", "14 Mill Street, Old Quarter", "14 Mill Street, Ashford"},
		{"postcode", "14 Mill Street, AB1 2CD", "14 Mill Street, Ashford"},
		{"postcode without its space", "14 Mill Street ab12cd", "14 Mill Street, Ashford"},
		{"state, postcode and country that the map lacks", "14 Mill St, Brayton, PA 19000, USA", "14 Mill Street, Brayton"},
	})
}

func TestSearchFindsANamedPlaceAsPeopleTypeIt(t *testing.T) {
	assertBestPlaces(t, geocoding.PrecisionExact, []searchCase{
		{"no accents", "cafe muller", "Café Müller, 5 Hill Street, Ashford"},
		{"combining accents", "Cafe\u0301 Mu\u0308ller", "Café Müller, 5 Hill Street, Ashford"},
		{"curly apostrophe", "St Anne’s Church", "Saint Anne's Church, Ashford"},
		{"ampersand as a word", "fox and hound", "The Fox & Hound, Ashford"},
		{"extra article", "the riverside park", "Riverside Park, Ashford"},
		{"alternative name", "Foxy", "The Fox & Hound, Ashford"},
		{"number in the name", "Pier 6", "Pier 6, Ashford"},
		{"category", "Wellco pharmacy Brayton", "Wellco, Mill Street, Brayton"},
		{"near a town", "Wellco near Brayton", "Wellco, Mill Street, Brayton"},
		{"town with and without accents", "Zebbug", "Żebbuġ"},
		{"comma in the name", "Smith, Jones", "Smith Jones and Partners, Ashford"},
		{"another script", "библиотека", "Библиотека, Ashford"},
		{"extra space", "River Side Park", "Riverside Park, Ashford"},
		{"settlement", "Brayton", "Brayton"},
		{"postcode", "ab12cd", "AB1 2CD, Ashford"},
	})
}

func TestSearchMarksACorrectedMatchAsFuzzy(t *testing.T) {
	assertBestPlaces(t, geocoding.PrecisionFuzzy, []searchCase{
		{"missing letter", "3 Orchrd Lane", "3 Orchard Lane, Ashford"},
		{"extra letter", "Riverrside Park", "Riverside Park, Ashford"},
		{"wrong letter in a short word", "3 Orchard Lame", "3 Orchard Lane, Ashford"},
		{"transposition in a short word", "58a Mlil Street", "58A Mill Street, Ashford"},
		{"two edits in a long word", "200 Masachusets Ave NW", "200 Massachusetts Avenue Northwest, Ashford"},
		{"unknown state without a comma", "3 Orchard Lane XY", "3 Orchard Lane, Ashford"},
		{"unknown town", "3 Orchard Lane, Springfield", "3 Orchard Lane, Ashford"},
	})
}

func TestSearchMarksAMatchWithoutAHouseAsStreet(t *testing.T) {
	assertBestPlaces(t, geocoding.PrecisionStreet, []searchCase{
		{"no house number", "Orchard Lane", "Orchard Lane, Ashford"},
		{"unknown house number", "777 Orchard Lane", "Orchard Lane, Ashford"},
		{"prefix of a house number", "Massachusetts Avenue 20", "Massachusetts Avenue Northwest, Ashford"},
		{"house number of a similar street", "99 Mill Street Ashford", "Mill Street, Ashford"},
		{"number that is the street's name", "17 St NW", "17th Street Northwest, Ashford"},
	})
}

func TestSearchFindsNothingForNonsense(t *testing.T) {
	searcher := importTwoTowns(t)
	for _, query := range []string{
		"qzxv wkjh", "14 Zzyqx Street", "Flurbnix Park", "Riverside Park Flurbnix", "%%% ___", "the of", "' | !:*", "\x00",
		"Rivrside Prak", "200 Massachusetts Avenue Northeast", "3 Orchard Lane West", "Wellco 9th Street", "Terminus", "Riversides Ashford",
	} {
		assert.Empty(t, searchPlaces(t, searcher, query), query)
	}
}

func TestSearchFindsNothingForACoincidence(t *testing.T) {
	searcher := importTwoTowns(t)
	for title, query := range map[string]string{
		"short misspelt part of a name":           "Jokes",
		"part of a name and its type of street":   "Muller Street",
		"road number that is also a house number": "Highway 7",
	} {
		assert.Empty(t, searchPlaces(t, searcher, query), title)
	}
}

func TestSearchRanksTheNamesakeNearerTheBiasFirst(t *testing.T) {
	searcher := importTwoTowns(t)
	for expectedLabel, bias := range map[string]orb.Point{"14 Mill Street, Ashford": {-75, 40}, "14 Mill Street, Brayton": {-75, 40.2}} {
		places, err := searcher.SearchPlaces(t.Context(), "14 Mill Street", &bias)

		require.NoError(t, err)
		assert.Equal(t, expectedLabel, places[0].Label)
	}
}

func TestSearchLocatesAnOutlineAtItsCentre(t *testing.T) {
	searcher := importTwoTowns(t)
	for query, expectedPoint := range map[string]orb.Point{"3 Orchard Lane": {-75.001, 40.041}, "Riverside Park": {-75.012, 40.042}} {
		point := findBestPlace(t, searcher, query).Point

		assert.InDeltaSlice(t, expectedPoint[:], point[:], 1e-6, query)
	}
}

func FuzzSearchPlaces(f *testing.F) {
	for _, query := range []string{
		"14 Mill Street, Ashford", "Café Müller", "40.1, -75.2", `40°6'0"N 75°W`, "a & b | !c:*", `\'`, "kind:street",
		"\x00\xff", "Apt 2 Apt 2 3", "the", "1/2-3", "﷽ 北京 🚗",
	} {
		f.Add(query)
	}
	searcher := importTwoTowns(f)
	f.Fuzz(func(t *testing.T, query string) {
		for _, place := range searchPlaces(t, searcher, query) {
			assert.NotEmpty(t, place.Label)
			assert.True(t, orb.Bound{Min: orb.Point{-180, -90}, Max: orb.Point{180, 90}}.Contains(place.Point))
		}
	})
}
