package geocoding

import (
	"cmp"
	"slices"
	"strings"

	"github.com/paulmach/osm"
)

var (
	streetClasses = []string{
		"trunk", "primary", "secondary", "tertiary", "unclassified", "residential", "living_street", "service", "pedestrian", "road",
	}
	// A named object with one of landmarkKeys is a destination. Bus stops, rails and rivers are not.
	landmarkKeys = []string{
		"amenity", "shop", "tourism", "leisure", "office", "healthcare", "craft", "historic", "sport",
		"aeroway", "man_made", "natural", "landuse", "place", "building",
	}
	alternativeNameKeys = []string{"name:en", "alt_name", "short_name", "official_name", "int_name", "loc_name"}
)

func isSearchable(tags osm.Tags) bool {
	return isStreet(tags) || hasAddress(tags) || getLandmarkName(tags) != ""
}

func isStreet(tags osm.Tags) bool {
	return tags.Find("name") != "" && slices.Contains(streetClasses, tags.Find("highway"))
}

func hasAddress(tags osm.Tags) bool {
	return tags.Find("addr:housenumber") != "" && getAddressStreet(tags) != ""
}

func getAddressStreet(tags osm.Tags) string {
	return cmp.Or(tags.Find("addr:street"), tags.Find("addr:place"))
}

// getLandmarkName returns the name of a named place or a road bridge, and "" for any other object.
func getLandmarkName(tags osm.Tags) string {
	if getCategory(tags) != "" {
		return tags.Find("name")
	}
	if isStreet(tags) {
		return tags.Find("bridge:name")
	}
	return ""
}

// getCategory returns what kind of place the object is, such as "pharmacy".
func getCategory(tags osm.Tags) string {
	if tags.Find("railway") == "station" || tags.Find("public_transport") == "station" {
		return "station"
	}
	for _, key := range landmarkKeys {
		if value := tags.Find(key); value != "" {
			return value
		}
	}
	return ""
}

func listAlternativeNames(tags osm.Tags) []string {
	var names []string
	for _, key := range alternativeNameKeys {
		if value := tags.Find(key); value != "" {
			names = append(names, strings.Split(value, ";")...)
		}
	}
	return names
}
