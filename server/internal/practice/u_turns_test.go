package practice_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"layby/dev/testmap"
	"layby/internal/practice"
)

// hairpinMap reaches its bridge either by a hairpin turn at c or round the block cyxwd.
var hairpinMap = testmap.Map{
	Sketch: `
		                            w-------------x
		                            |             |
		e-------f-----g-------------d             |
		|           b---------------------------c-y
		|           |
		a-----o-----h`,
	ColumnWidthM: 10,
	Ways:         ways{"eaohb": "oneway=yes", "bc": "", "cd": "", "cyxwd": "", "dg": "", "gf": "bridge=yes", "fe": ""},
}

func TestLoopGoesRoundABlockRatherThanThroughAHairpinTurn(t *testing.T) {
	route := findLoops(t, hairpinMap, practice.SituationBridges, 180)[0]

	assert.Contains(t, hairpinMap.GetNames(route.Geometry...), "cyxwd")
}

func TestLoopTakesAHairpinTurnRatherThanATunnel(t *testing.T) {
	route := findLoops(t, hairpinMap.WithWay("cyxwd", "tunnel=yes"), practice.SituationBridges, 180)[0]

	assert.Contains(t, hairpinMap.GetNames(route.Geometry...), "bcd")
}

func TestLoopGoesRoundABlockRatherThanThroughTheMedian(t *testing.T) {
	const carriagewayTags = "highway=tertiary, oneway=yes"
	sketch := testmap.Map{
		Sketch: `
			                                        x----y
			h----------------------------g----f-----e    |
			a---o------------------------b----c-----d----z`,
		ColumnWidthM: 10,
		Ways: ways{
			"aob": carriagewayTags, "bc": carriagewayTags + ", bridge=yes", "cd": carriagewayTags, "efgh": carriagewayTags,
			"de": "", "dzyxe": "", "ha": "",
		},
	}

	assert.Contains(t, sketch.GetNames(findLoops(t, sketch, practice.SituationBridges, 90)[0].Geometry...), "dzyxe")
}

func TestLoopThatTurnsRoundIsLeftOutWhenAnotherDoesNot(t *testing.T) {
	sketch := twoBridgeMap.WithWay("defg", "access=no").WithWay("de", "").WithWay("fg", "")

	assert.Equal(t, []string{"Long"}, listBridgeNames(findLoops(t, sketch, practice.SituationBridges, 600)))
}
