package sampletown

import "github.com/paulmach/orb"

// The river divides the town: every route between its banks has a bridge.
func buildRiverLine() orb.LineString {
	return buildCurve(orb.LineString{
		{-700, 7000}, {-100, 5800}, {100, 4700}, {-150, 3700}, {-480, 2900}, {-360, 2100}, {-60, 1300}, {50, 600}, {-50, -100},
		{-20, -900}, {200, -1700}, {420, -2400}, {380, -3200},
	})
}

// The brook rises in a pond, so a route can go round it instead of crossing it.
func buildBrookLine() orb.LineString {
	return buildCurve(orb.LineString{
		{-1950, 740}, {-1720, 820}, {-1500, 790}, {-1250, 880}, {-980, 830}, {-700, 940}, {-400, 930}, {-40, 1020},
	})
}

func buildCreekLine() orb.LineString {
	return buildCurve(orb.LineString{{-3620, 230}, {-3800, 170}, {-4000, 230}, {-4300, 400}, {-4700, 330}, {-5300, 520}, {-6500, 400}})
}

func (t *town) addLandscape() {
	riverLine := buildRiverLine()
	t.addWay(buildBuffer(riverLine, 400), tagMap{"landuse": "meadow"})
	t.addWay(buildBuffer(riverLine, 210), tagMap{"natural": "water", "water": "river"})
	t.addWay(buildBuffer(buildBrookLine(), 150), tagMap{"landuse": "meadow"})
	t.addWay(buildBrookLine(), tagMap{"waterway": "stream", "name": "Willow Brook"})
	t.addWay(buildCreekLine(), tagMap{"waterway": "stream", "name": "Stony Creek"})

	for _, area := range []way{
		{
			orb.LineString{{-3690, 210}, {-3580, 160}, {-3480, 220}, {-3530, 320}, {-3650, 300}},
			tagMap{"natural": "water", "water": "pond"},
		},
		{
			orb.LineString{{-2340, 560}, {-1950, 520}, {-1620, 620}, {-1640, 960}, {-2000, 980}, {-2350, 900}},
			tagMap{"leisure": "park", "name": "Willow Pond Park"},
		},
		{
			orb.LineString{{-2230, 700}, {-2060, 620}, {-1880, 690}, {-1870, 810}, {-2030, 870}, {-2190, 820}},
			tagMap{"natural": "water", "water": "pond"},
		},
		{
			orb.LineString{{1200, 1400}, {1550, 1240}, {1850, 1450}, {1840, 2000}, {2050, 2600}, {1600, 2950}, {1130, 2600}, {1150, 1950}},
			tagMap{"leisure": "nature_reserve", "natural": "wood", "name": "Beacon Hill Woods"},
		},
		{
			orb.LineString{{-4350, -1300}, {-3800, -1480}, {-3400, -1250}, {-3480, -700}, {-3900, -680}, {-4300, -850}},
			tagMap{"landuse": "orchard"},
		},
		{
			orb.LineString{{-4200, 900}, {-3600, 850}, {-3250, 1450}, {-2950, 2100}, {-3400, 2550}, {-4100, 2000}},
			tagMap{"natural": "wood"},
		},
		{
			// The lake's southern shore curves round Gull Point, which only the ferry reaches.
			orb.LineString{
				{-3300, -3500}, {-2400, -3000}, {-1200, -2990}, {-300, -2900}, {400, -2750}, {1200, -2950}, {2300, -3150},
				{2700, -3800}, {1700, -4350}, {300, -4400}, {-200, -3950}, {-800, -3740}, {-1450, -3950}, {-1900, -4400}, {-2900, -4200},
			},
			tagMap{"natural": "water", "water": "lake"},
		},
	} {
		t.addWay(buildClosedCurve(area.line), area.tags)
	}
}
