package mapdrawing

import "slices"

type layer string

const (
	layerMotorway layer = "motorway"
	layerMajor    layer = "major"
	layerMinor    layer = "minor"
	layerFerry    layer = "ferry"
	layerWater    layer = "water"
	layerPark     layer = "park"
)

var layerRules = []struct {
	layer  layer
	key    string
	values []string
}{
	{layerMotorway, "highway", []string{"motorway", "motorway_link"}},
	{layerMajor, "highway", []string{"trunk", "trunk_link", "primary", "primary_link", "secondary", "secondary_link"}},
	{layerMinor, "highway", []string{"tertiary", "tertiary_link", "unclassified", "residential", "living_street"}},
	{layerFerry, "route", []string{"ferry"}},
	{layerWater, "natural", []string{"water", "coastline"}},
	{layerWater, "waterway", []string{"riverbank", "river", "stream", "canal"}},
	{layerPark, "leisure", []string{"park", "nature_reserve", "golf_course"}},
	{layerPark, "natural", []string{"wood"}},
	{layerPark, "landuse", []string{"forest", "meadow", "orchard", "cemetery"}},
}

// getLayer returns "" for an object that is not drawn.
func getLayer(tags map[string]string) layer {
	for _, rule := range layerRules {
		if slices.Contains(rule.values, tags[rule.key]) {
			return rule.layer
		}
	}
	return ""
}
