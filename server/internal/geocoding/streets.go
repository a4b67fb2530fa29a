package geocoding

import (
	"cmp"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
)

// street is the ways and addresses that share a street name and a locality. It has at least one of either.
type street struct {
	name, locality  string
	ways, addresses []mapObject
}

type streetKey struct {
	name, locality string
}

func (b *indexBuilder) groupStreets(objects []mapObject) []*street {
	var streets []*street
	streetsByKey := map[streetKey]*street{}
	getStreet := func(name string, object mapObject) *street {
		locality := b.surroundings.getLocality(object)
		key := streetKey{normalizeName(name), normalizeName(locality)}
		if streetsByKey[key] == nil {
			streetsByKey[key] = &street{name: name, locality: locality}
			streets = append(streets, streetsByKey[key])
		}
		return streetsByKey[key]
	}
	for _, object := range objects {
		if isStreet(object.tags) {
			street := getStreet(object.tags.Find("name"), object)
			// A road's own spelling of its name is more reliable than an address's.
			street.name = object.tags.Find("name")
			street.ways = append(street.ways, object)
		} else if hasAddress(object.tags) {
			street := getStreet(getAddressStreet(object.tags), object)
			street.addresses = append(street.addresses, object)
		}
	}
	return slices.DeleteFunc(streets, func(street *street) bool { return normalizeName(street.name) == "" })
}

func (b *indexBuilder) addStreet(s *street) {
	names := []string{s.name}
	for _, way := range s.ways {
		names = append(names, listAlternativeNames(way.tags)...)
	}
	addressContexts := make([][]string, len(s.addresses))
	for index, address := range s.addresses {
		addressContexts[index] = listLocalityTokens(address.tags, s.locality)
	}
	streetID := b.addPlace(s.findStoppingPoint(), names, placeRow{
		Kind:       kindStreet,
		Label:      formatLabel(s.name, s.locality),
		OwnContext: formatContext(tokenizeText(s.locality), slices.Concat(addressContexts...)),
	})
	for index, address := range s.addresses {
		for _, houseNumber := range listHouseNumbers(address.tags.Find("addr:housenumber")) {
			b.addresses = append(b.addresses, addressRow{
				StreetID:    streetID,
				HouseNumber: houseNumber,
				Label:       formatLabel(formatAddress(address.tags), s.locality),
				Lat:         address.point.Lat(),
				Lng:         address.point.Lon(),
				OwnContext:  formatContext(addressContexts[index]),
			})
		}
	}
}

// findStoppingPoint returns the object that stands for the whole street: if possible a way on which a car can stop.
func (s *street) findStoppingPoint() mapObject {
	objects := slices.DeleteFunc(slices.Clone(s.ways), func(way mapObject) bool { return way.tags.HasTag("bridge") || way.tags.HasTag("tunnel") })
	if len(objects) == 0 {
		objects = slices.Concat(s.ways, s.addresses)
	}
	return findCentralObject(objects)
}

func findCentralObject(objects []mapObject) mapObject {
	var points orb.MultiPoint
	for _, object := range objects {
		points = append(points, object.point)
	}
	center := points.Bound().Center()
	return slices.MinFunc(objects, func(a, b mapObject) int {
		return cmp.Compare(planar.DistanceSquared(a.point, center), planar.DistanceSquared(b.point, center))
	})
}
