package mapdrawing

import (
	"context"

	"github.com/paulmach/osm"

	"layby/internal/osmimport"
)

const sampleAddressCount = 12

// readExtract returns the objects that are drawn, and the addresses of the named amenities.
func readExtract(ctx context.Context, path string) (*osm.OSM, []string, error) {
	document := &osm.OSM{}
	memberWayIDs, nodeIDs := map[osm.WayID]bool{}, map[osm.NodeID]bool{}
	var addresses []string
	addAddress := func(tags osm.Tags) {
		if tags.HasTag("amenity") && tags.HasTag("addr:housenumber") && tags.HasTag("addr:street") {
			addresses = append(addresses, tags.Find("addr:housenumber")+" "+tags.Find("addr:street"))
		}
	}

	for _, visitor := range []osmimport.Visitor{
		{OnRelation: func(relation *osm.Relation) {
			if relation.Tags.Find("type") != "multipolygon" || getLayer(relation.TagMap()) == "" {
				return
			}
			document.Relations = append(document.Relations, relation)
			for _, member := range relation.Members {
				if member.Type == osm.TypeWay {
					memberWayIDs[osm.WayID(member.Ref)] = true
				}
			}
		}},
		{OnWay: func(way *osm.Way) {
			addAddress(way.Tags)
			if memberWayIDs[way.ID] || getLayer(way.TagMap()) != "" {
				document.Ways = append(document.Ways, way)
				for _, node := range way.Nodes {
					nodeIDs[node.ID] = true
				}
			}
		}},
		{OnNode: func(node *osm.Node) {
			addAddress(node.Tags)
			if nodeIDs[node.ID] {
				document.Nodes = append(document.Nodes, &osm.Node{ID: node.ID, Lat: node.Lat, Lon: node.Lon})
			}
		}},
	} {
		if _, err := osmimport.ScanFile(ctx, path, visitor); err != nil {
			return nil, nil, err
		}
	}
	return document, addresses, nil
}

func sampleEvenly(addresses []string) []string {
	samples := []string{}
	for index := 0; index < len(addresses); index += 1 + len(addresses)/sampleAddressCount {
		samples = append(samples, addresses[index])
	}
	return samples
}
