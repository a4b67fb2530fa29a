package geocoding

import (
	"cmp"
	"maps"
	"slices"
	"strings"

	"github.com/paulmach/osm"
)

type indexBuilder struct {
	Index
	surroundings *surroundings
}

func indexObjects(objects []mapObject) *Index {
	builder := indexBuilder{surroundings: indexSurroundings(objects)}
	builder.addLandmarks(objects)
	for _, street := range builder.groupStreets(objects) {
		builder.addStreet(street)
	}
	builder.addPostcodes(objects)
	builder.addWords()
	return &builder.Index
}

func (b *indexBuilder) addLandmarks(objects []mapObject) {
	countsByName := map[string]int{}
	for _, object := range objects {
		countsByName[getLandmarkName(object.tags)]++
	}
	for _, object := range objects {
		if name := getLandmarkName(object.tags); normalizeName(name) != "" {
			b.addLandmark(object, name, countsByName[name] > 1)
		}
	}
}

// addLandmark labels a place by its address, or by the nearest street when only that tells it from its namesakes.
func (b *indexBuilder) addLandmark(object mapObject, name string, isNameShared bool) {
	kind, streetName := kindLandmark, cmp.Or(getAddressStreet(object.tags), b.surroundings.getNearestStreetName(object.point))
	if areaRadiiM[object.tags.Find("place")] > 0 {
		kind, streetName = kindSettlement, ""
	}
	address := ""
	if hasAddress(object.tags) {
		address = formatAddress(object.tags)
	} else if isNameShared {
		address = streetName
	}
	locality := b.surroundings.getLocality(object)
	b.addPlace(object, append([]string{name}, listAlternativeNames(object.tags)...), placeRow{
		Kind:       kind,
		Label:      formatLabel(name, address, locality),
		OwnContext: formatContext(listLocalityTokens(object.tags, locality), tokenizeText(address+" "+getCategory(object.tags))),
	})
}

// addPostcodes makes each postcode a place of its own, at its most central address.
func (b *indexBuilder) addPostcodes(objects []mapObject) {
	objectsByPostcode := map[string][]mapObject{}
	for _, object := range objects {
		if postcode := normalizeName(strings.ReplaceAll(object.tags.Find("addr:postcode"), " ", "")); postcode != "" {
			objectsByPostcode[postcode] = append(objectsByPostcode[postcode], object)
		}
	}
	for _, postcode := range slices.Sorted(maps.Keys(objectsByPostcode)) {
		object := findCentralObject(objectsByPostcode[postcode])
		name, locality := object.tags.Find("addr:postcode"), b.surroundings.getLocality(object)
		b.addPlace(object, []string{name, postcode}, placeRow{Kind: kindSettlement, Label: formatLabel(name, locality), OwnContext: normalizeName(locality)})
	}
}

// addPlace completes row with an id, names and the position of object, and returns the id.
func (b *indexBuilder) addPlace(object mapObject, names []string, row placeRow) int {
	row.ID = len(b.places) + 1
	row.Lat, row.Lng = object.point.Lat(), object.point.Lon()
	row.Names, row.NameTokenCount = formatNames(names), len(tokenizeText(names[0]))
	row.NearbyContext = formatContext(b.surroundings.listNearbyTokens(object.point))
	b.places = append(b.places, row)
	return row.ID
}

func (b *indexBuilder) addWords() {
	words := map[string]bool{}
	for _, place := range b.places {
		text := strings.ReplaceAll(place.Names, nameSeparator, " ") + " " + place.OwnContext + " " + place.NearbyContext
		for word := range strings.FieldsSeq(text) {
			words[word] = true
		}
	}
	for _, word := range slices.Sorted(maps.Keys(words)) {
		if !hasDigit(word) {
			b.words = append(b.words, wordRow{Word: word})
		}
	}
}

func listLocalityTokens(tags osm.Tags, locality string) []string {
	return append(tokenizeText(locality+" "+tags.Find("addr:suburb")), tokenizePostcode(tags.Find("addr:postcode"))...)
}
