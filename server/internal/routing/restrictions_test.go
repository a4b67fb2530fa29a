package routing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"layby/dev/testmap"
)

func newRestrictedMap(restrictions ...testmap.Restriction) testmap.Map {
	return testmap.Map{
		Sketch: `
			  s     t
			a-b-x-c-d-e
			  |     |
			  f-----g`,
		Ways:         ways{"ab": "", "bxc": "", "cd": "", "de": "", "sb": "", "dt": "", "bfgd": ""},
		Restrictions: restrictions,
	}
}

var viaWaysRestriction = testmap.Restriction{From: "ab", Via: "bxc cd", To: "de", Tags: "restriction=no_straight_on"}

func TestRouteObeysRestriction(t *testing.T) {
	for name, restriction := range map[string]testmap.Restriction{
		"prohibition via a node":  {From: "ab", Via: "b", To: "bxc", Tags: "restriction=no_straight_on"},
		"prescription via a node": {From: "ab", Via: "b", To: "bfgd", Tags: "restriction=only_right_turn"},
		"prohibition via ways":    viaWaysRestriction,
		"via ways out of order":   {From: "ab", Via: "cd bxc", To: "de", Tags: "restriction=no_straight_on"},
		"prescription via a way":  {From: "ab", Via: "bfgd", To: "de", Tags: "restriction=only_right_turn"},
		"for cars only":           {From: "ab", Via: "b", To: "bxc", Tags: "restriction:motorcar=no_straight_on"},
		"at some hours":           {From: "ab", Via: "b", To: "bxc", Tags: "restriction:conditional=no_straight_on @ (07:00-09:00)"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.NotContains(t, searchPaths(t, newRestrictedMap(restriction), "ae", fastest), "abxcde")
		})
	}
}

func TestRouteIgnoresRestriction(t *testing.T) {
	for name, restriction := range map[string]testmap.Restriction{
		"that exempts cars":       {From: "ab", Via: "b", To: "bxc", Tags: "restriction=no_straight_on, except=bicycle;motorcar"},
		"for lorries":             {From: "ab", Via: "b", To: "bxc", Tags: "restriction:hgv=no_straight_on"},
		"from another way":        {From: "sb", Via: "b", To: "bxc", Tags: "restriction=no_left_turn"},
		"with unconnected ways":   {From: "ab", Via: "b", To: "dt", Tags: "restriction=only_left_turn"},
		"with a missing via node": {From: "ab", Via: "z", To: "bxc", Tags: "restriction=no_straight_on"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, "abxcde", searchPaths(t, newRestrictedMap(restriction), "ae", fastest)[0])
		})
	}
}

func TestViaWayRestrictionSparesTrafficFromAnotherWay(t *testing.T) {
	assert.Equal(t, "sbxcde", searchPaths(t, newRestrictedMap(viaWaysRestriction), "se", fastest)[0])
}

func TestViaWayRestrictionSparesTrafficToAnotherWay(t *testing.T) {
	assert.Equal(t, "abxcdt", searchPaths(t, newRestrictedMap(viaWaysRestriction), "at", fastest)[0])
}

func TestViaWayRestrictionHoldsAcrossStop(t *testing.T) {
	assert.NotContains(t, searchPaths(t, newRestrictedMap(viaWaysRestriction), "axe", fastest), "abxcde")
}

func TestViaNodeRestrictionHoldsInsideViaWayRestriction(t *testing.T) {
	sketch := newRestrictedMap(viaWaysRestriction, testmap.Restriction{From: "cd", Via: "d", To: "dt", Tags: "restriction=no_left_turn"})

	assert.NotContains(t, searchPaths(t, sketch, "at", fastest), "abxcdt")
}

func TestNoUTurnOnUnsplitWayLeavesStraightOnOpen(t *testing.T) {
	sketch := newRestrictedMap(testmap.Restriction{From: "bxc", Via: "x", To: "bxc", Tags: "restriction=no_u_turn"}).WithWay("sx", "")

	assert.Equal(t, "abxcde", searchPaths(t, sketch, "ae", fastest)[0])
}
