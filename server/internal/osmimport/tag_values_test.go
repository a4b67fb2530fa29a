package osmimport

import (
	"testing"
	"time"

	"github.com/paulmach/osm"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var speedLimitsByValue = map[string]uint8{
	"50": 50, " 50 km/h ": 50, "30 mph": 48, "30MPH": 48, "7.5": 8, "DE:zone30": 30, "DE:zone:20": 20, "50;70": 70,
	"": 0, "none": 0, "signals": 0, "DE:urban": 0, "0": 0, "-30": 0, "999": 0, "NaN": 0, "5 knots": 0,
}

var ferryDurationsByValue = map[string]time.Duration{
	"25": 25 * time.Minute, "1:30": 90 * time.Minute, "00:20:30": 1230 * time.Second, "PT1H15M": 75 * time.Minute,
	"": 0, "0": 0, "-5": 0, "about an hour": 0, "99999999999999:00": 0,
}

func TestParseSpeedLimit(t *testing.T) {
	for value, expected := range speedLimitsByValue {
		assert.Equal(t, expected, parseSpeedLimitKph(value), value)
	}
}

func TestParseFerryDuration(t *testing.T) {
	for value, expected := range ferryDurationsByValue {
		assert.Equal(t, expected, parseFerryDuration(value), value)
	}
}

func TestParseLaneCount(t *testing.T) {
	for value, expected := range map[string]uint8{"2": 2, " 3 ": 3, "": 0, "1.5": 0, "2;3": 0, "-1": 0, "258": 0} {
		assert.Equal(t, expected, parseLaneCount(value), value)
	}
}

func FuzzTagValues(f *testing.F) {
	for value := range speedLimitsByValue {
		f.Add(value)
	}
	for value := range ferryDurationsByValue {
		f.Add(value)
	}
	f.Add("only_left_turn")
	f.Fuzz(func(t *testing.T, value string) {
		tags := osm.Tags{{Key: "route", Value: "ferry"}, {Key: "type", Value: "restriction"}}
		for _, key := range []string{"maxspeed", "lanes", "duration", "oneway", "access", "barrier", "ref", "restriction", "except"} {
			tags = append(tags, osm.Tag{Key: key, Value: value})
		}

		way, isDrivable := parseRoadWay(tags)
		restrictions := parseRestrictions(&osm.Relation{Tags: tags, Members: osm.Members{{Type: osm.TypeWay, Role: "from"}, {Type: osm.TypeWay, Role: "to"}}})

		limitKph := way.speedLimitsKph[forward]
		require.True(t, limitKph == 0 || limitKph >= minSpeedLimitKph && limitKph <= maxSpeedLimitKph, "speed limit %d", limitKph)
		require.True(t, way.ferryDuration >= 0 && way.ferryDuration <= maxFerryDuration, "ferry duration %s", way.ferryDuration)
		require.LessOrEqual(t, way.LaneCount, uint8(maxLaneCount))
		require.False(t, isDrivable && way.access == accessDenied)
		require.LessOrEqual(t, getBarrierAccess(tags), accessDenied)
		require.LessOrEqual(t, len(restrictions), 1)
	})
}
