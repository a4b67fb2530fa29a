package geocoding

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestParseCoordinatesReadsPastedFormats(t *testing.T) {
	for _, text := range []string{
		"38.5, -77.25", "38.5 -77.25", " (38.5,-77.25) ", "38,5; −77,25", "geo:38.5,-77.25", "38.5° N, 77.25° W",
		"N 38.5 W 77.25", "77.25w 38.5n", `38°30'00.0"N 77°15'00.0"W`, "38° 30′ N, 77° 15′ W",
		"38°30'00''N 77°15'00''W", "38.5, -77.25,", "geo:38.5,-77.25?z=17", "https://maps.google.com/?q=38.5,-77.25&z=17",
	} {
		point, isCoordinates := parseCoordinates(text)

		assert.True(t, isCoordinates, text)
		assert.InDeltaSlice(t, []float64{-77.25, 38.5}, point[:], 1e-9, text)
	}
}

func TestParseCoordinatesRejectsOtherText(t *testing.T) {
	for _, text := range []string{
		"38 14", "38.5", "91.0, 10.0", "10.0, 181.0", "38.5, -77.25 Mill Street", "38°1.2.3' 77°",
		"38°75'N 77°02'W", "38.5 N, 77.25 N", "38.5 E, 77.25 W",
	} {
		_, isCoordinates := parseCoordinates(text)

		assert.False(t, isCoordinates, text)
	}
}
