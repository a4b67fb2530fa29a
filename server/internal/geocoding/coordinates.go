package geocoding

import (
	"math"
	"regexp"
	"strconv"
	"strings"

	"github.com/paulmach/orb"
)

// angleExpression captures degrees, minutes and seconds. Degrees need a decimal part or a degree
// sign, which tells the coordinates "38.9 14.5" from the start of the address "38 14th Street".
const angleExpression = `(\d{1,3}(?:[.,]\d+ *°?| *°))(?: *([\d.]+) *')?(?: *([\d.]+) *")?`

var (
	// Each angle has five groups: a leading sign or hemisphere, angleExpression, and a trailing hemisphere.
	trailingHemispherePattern = compilePairPattern(`([+-]?)` + angleExpression + ` *([NSEW]?)`)
	leadingHemispherePattern  = compilePairPattern(`([NSEW]) *` + angleExpression + `()`)
	// linkPattern captures the coordinates of a geo: URI or of a web map's link to a point.
	linkPattern       = regexp.MustCompile(`^(?:GEO:|HTTPS?://\S*[?&](?:Q|QUERY)=)(-?\d+\.\d+, ?-?\d+\.\d+)`)
	angleMarkReplacer = strings.NewReplacer("''", `"`, "º", "°", "′", "'", "’", "'", "″", `"`, "”", `"`, "−", "-", "–", "-", "\u00a0", " ")
)

func compilePairPattern(expression string) *regexp.Regexp {
	return regexp.MustCompile(`^\(?\s*` + expression + `[\s,;]+` + expression + `[\s),.]*$`)
}

// parseCoordinates reads a latitude and a longitude, as decimals or as degrees, minutes and seconds.
func parseCoordinates(text string) (orb.Point, bool) {
	text = strings.ToUpper(strings.TrimSpace(angleMarkReplacer.Replace(text)))
	if link := linkPattern.FindStringSubmatch(text); link != nil {
		text = link[1]
	}
	groups := trailingHemispherePattern.FindStringSubmatch(text)
	if groups == nil {
		groups = leadingHemispherePattern.FindStringSubmatch(text)
	}
	if groups == nil {
		return orb.Point{}, false
	}
	latGroups, lngGroups := groups[1:6], groups[6:]
	if strings.ContainsAny(latGroups[0]+latGroups[4], "EW") {
		latGroups, lngGroups = lngGroups, latGroups
	}
	if strings.ContainsAny(latGroups[0]+latGroups[4], "EW") || strings.ContainsAny(lngGroups[0]+lngGroups[4], "NS") {
		return orb.Point{}, false
	}
	lat, isLatValid := parseAngle(latGroups)
	lng, isLngValid := parseAngle(lngGroups)
	return orb.Point{lng, lat}, isLatValid && isLngValid && math.Abs(lat) <= 90 && math.Abs(lng) <= 180
}

// parseAngle converts the five groups of an angle to signed degrees.
func parseAngle(groups []string) (float64, bool) {
	degrees := 0.0
	for index, group := range groups[1:4] {
		if group == "" {
			continue
		}
		value, err := strconv.ParseFloat(strings.ReplaceAll(strings.TrimRight(group, "° "), ",", "."), 64)
		if err != nil || index > 0 && value >= 60 {
			return 0, false
		}
		degrees += value / math.Pow(60, float64(index))
	}
	if strings.ContainsAny(groups[0]+groups[4], "SW-") {
		return -degrees, true
	}
	return degrees, true
}
