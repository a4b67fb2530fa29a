// Package mapdrawing reduces an extract to the shapes that the browser preview draws in place of a map view.
package mapdrawing

import (
	"context"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/simplify"
	"github.com/paulmach/osm/osmgeojson"
	"github.com/twpayne/go-polyline"

	"layby/internal/api"
)

// simplifyToleranceDegrees is about one metre.
const simplifyToleranceDegrees = 1e-5

// Drawing is the body of GET /dev/map. Water lies on top of parks, and roads on top of both.
type Drawing struct {
	Bounds          api.Bounds `json:"bounds"`
	Roads           []road     `json:"roads"`
	Water           []water    `json:"water"`
	Parks           []park     `json:"parks"`
	SampleAddresses []string   `json:"sampleAddresses"`
}

type road struct {
	Class    layer  `json:"class"`
	Polyline string `json:"polyline"`
}

type water struct {
	Polyline string `json:"polyline"`
	IsArea   bool   `json:"isArea"`
}

type park struct {
	Polyline string `json:"polyline"`
}

// BuildDrawing reads the extract at path.
func BuildDrawing(ctx context.Context, path string) (*Drawing, error) {
	document, addresses, err := readExtract(ctx, path)
	if err != nil {
		return nil, err
	}
	// A clipped extract leaves rivers with open outlines, which are still worth drawing.
	collection, err := osmgeojson.Convert(document, osmgeojson.NoMeta(true), osmgeojson.NoRelationMembership(true), osmgeojson.IncludeInvalidPolygons(true))
	if err != nil {
		return nil, err
	}

	drawing := &Drawing{Roads: []road{}, Water: []water{}, Parks: []park{}, SampleAddresses: sampleEvenly(addresses)}
	var roadLines orb.MultiLineString
	for _, feature := range collection.Features {
		tags, _ := feature.Properties["tags"].(map[string]string)
		// A closed coastline surrounds land.
		isArea := feature.Geometry.Dimensions() == 2 && tags["natural"] != "coastline"
		for _, line := range listLines(feature.Geometry) {
			switch layer := getLayer(tags); layer {
			case layerWater:
				drawing.Water = append(drawing.Water, water{encodeLine(line), isArea})
			case layerPark:
				drawing.Parks = append(drawing.Parks, park{encodeLine(line)})
			case layerMotorway, layerMajor, layerMinor:
				roadLines = append(roadLines, line)
				drawing.Roads = append(drawing.Roads, road{layer, encodeLine(line)})
			case layerFerry:
				drawing.Roads = append(drawing.Roads, road{layer, encodeLine(line)})
			}
		}
	}
	bound := roadLines.Bound()
	drawing.Bounds = api.Bounds{South: bound.Bottom(), West: bound.Left(), North: bound.Top(), East: bound.Right()}
	return drawing, nil
}

// listLines returns one line per shape. A polygon's line visits each hole and returns, so islands stay unfilled.
func listLines(geometry orb.Geometry) []orb.LineString {
	var lines []orb.LineString
	switch geometry := geometry.(type) {
	case orb.LineString:
		lines = append(lines, geometry)
	case orb.Polygon:
		if outline := orb.LineString(geometry[0]); len(outline) > 0 {
			for _, hole := range geometry[1:] {
				outline = append(append(append(outline, outline[0]), hole...), outline[0])
			}
			lines = append(lines, outline)
		}
	case orb.MultiPolygon:
		for _, polygon := range geometry {
			lines = append(lines, listLines(polygon)...)
		}
	}
	return lines
}

func encodeLine(line orb.LineString) string {
	var coordinates [][]float64
	for _, point := range simplify.DouglasPeucker(simplifyToleranceDegrees).LineString(line.Clone()) {
		coordinates = append(coordinates, []float64{point.Lat(), point.Lon()})
	}
	return string(polyline.EncodeCoords(coordinates))
}
