package sampletown

import "image"

// district is a grid of residential streets between four roads.
type district struct {
	west, east, south, north string
	// rowNames run west to east and are listed from the south; columnNames are listed from the west.
	rowNames, columnNames []string
	parkName              string
	// parkBlocks are the grid cells that the park covers, counted from the south-west.
	parkBlocks image.Rectangle
	isLit      bool
}

var districts = []district{
	{
		west: "Orchard Road", east: "Elm Avenue", south: "Meadow Road", north: "Mill Street",
		rowNames:    []string{"Orchard Lane", "Cider Lane", "Pippin Lane", "Blossom Lane"},
		columnNames: []string{"Russet Way", "Quince Way", "Damson Way"},
		parkName:    "Orchard Green", parkBlocks: image.Rect(2, 2, 3, 3),
	},
	{
		west: "Elm Avenue", east: "Willow Avenue", south: "Meadow Road", north: "Mill Street",
		rowNames:    []string{"Birch Street", "Cedar Street", "Maple Street", "Linden Street", "Chestnut Street", "Hawthorn Street"},
		columnNames: []string{"Aspen Drive", "Rowan Drive", "Juniper Drive"},
		isLit:       true,
	},
	{
		west: "Willow Avenue", east: "Riverside Drive", south: "Meadow Road", north: "Mill Street",
		rowNames:    []string{"Heron Street", "Kingfisher Street", "Otter Street", "Teal Street", "Mallard Street"},
		columnNames: []string{"Reed Lane", "Sedge Lane", "Weir Lane", "Millrace Lane"},
		parkName:    "Riverside Park", parkBlocks: image.Rect(3, 3, 5, 6), isLit: true,
	},
	{
		west: "Orchard Road", east: "Elm Avenue", south: "Mill Street", north: "School Street",
		rowNames:    []string{"Barley Road", "Clover Road", "Harvest Road"},
		columnNames: []string{"Paddock Lane", "Granary Lane", "Shepherd Lane", "Dairy Lane"},
		parkName:    "Westfield Playing Fields", parkBlocks: image.Rect(0, 2, 2, 4),
	},
	{
		west: "Elm Avenue", east: "Willow Avenue", south: "Mill Street", north: "School Street",
		rowNames:    []string{"Alcott Street", "Emerson Street", "Whittier Street", "Dickinson Street"},
		columnNames: []string{"Chapel Lane", "Parsonage Lane", "Bell Lane", "Glebe Lane"},
		isLit:       true,
	},
	{
		west: "Willow Avenue", east: "Riverside Drive", south: "Mill Street", north: "School Street",
		rowNames:    []string{"Weaver Street", "Cooper Street", "Mason Street"},
		columnNames: []string{"Spindle Lane", "Bobbin Lane", "Fuller Lane", "Dyer Lane", "Carder Lane", "Loom Lane"},
		isLit:       true,
	},
	{
		west: "North Road", east: "Elm Avenue", south: "School Street", north: "Pond Road",
		rowNames:    []string{"Foxglove Drive", "Bramble Drive"},
		columnNames: []string{"Fern Way", "Sorrel Way"},
	},
	{
		west: "Elm Avenue", east: "Willow Avenue", south: "Pond Road", north: "North Road",
		rowNames:    []string{"Lark Street", "Wren Street", "Finch Street"},
		columnNames: []string{"Swallow Drive", "Thrush Drive", "Plover Drive"},
	},
	{
		west: "Willow Avenue", east: "Boathouse Road", south: "Pond Road", north: "North Road",
		rowNames:    []string{"Spring Street", "Northfield Street", "Summer Street", "Winter Street"},
		columnNames: []string{"Laurel Way", "Holly Way", "Hazel Way"},
		parkName:    "Northfield Common", parkBlocks: image.Rect(2, 3, 4, 5),
	},
	{
		west: "Water Street", east: "Market Street", south: "Foundry Road", north: "Mill Street",
		rowNames:    []string{"Wharf Street", "Canal Street", "Tannery Street", "Union Street", "Commerce Street", "Exchange Street"},
		columnNames: []string{"1st Avenue", "2nd Avenue", "3rd Avenue", "4th Avenue", "5th Avenue"},
		isLit:       true,
	},
	{
		west: "Water Street", east: "Market Street", south: "Mill Street", north: "Station Road",
		rowNames:    []string{"Bank Street", "Court Street", "Church Street", "Pearl Street", "Federal Street", "Depot Street"},
		columnNames: []string{"Franklin Avenue", "Adams Avenue", "Hancock Avenue", "Warren Avenue"},
		parkName:    "Town Common", parkBlocks: image.Rect(2, 2, 4, 4), isLit: true,
	},
	{
		west: "Water Street", east: "Market Street", south: "Station Road", north: "North Road",
		rowNames:    []string{"Prospect Street", "Pleasant Street", "Grove Street", "Cottage Street", "Fairview Street"},
		columnNames: []string{"Beacon Terrace", "Overlook Terrace", "Sunset Terrace"},
	},
	{
		west: "Market Street", east: "Highland Avenue", south: "Foundry Road", north: "Mill Street",
		rowNames:    []string{"Forge Street", "Anvil Street", "Kiln Street", "Sawyer Street", "Carriage Street"},
		columnNames: []string{"Copper Lane", "Pewter Lane", "Silver Lane", "Tinsmith Lane"},
		isLit:       true,
	},
	{
		west: "Market Street", east: "Highland Avenue", south: "Mill Street", north: "Station Road",
		rowNames:    []string{"Liberty Street", "Concord Street", "Garden Street", "Vine Street"},
		columnNames: []string{"Lincoln Avenue", "Sumner Avenue", "Webster Avenue", "Everett Avenue", "Lowell Avenue"},
		isLit:       true,
	},
	{
		west: "Highland Avenue", east: "Quarry Road", south: "Foundry Road", north: "Mill Street",
		rowNames:    []string{"Granite Road", "Slate Road", "Marble Road", "Flint Road"},
		columnNames: []string{"Ledge Way", "Boulder Way", "Cobble Way"},
		parkName:    "Old Quarry Park", parkBlocks: image.Rect(2, 0, 4, 2),
	},
	{
		west: "Highland Avenue", east: "Quarry Road", south: "Mill Street", north: "Station Road",
		rowNames:    []string{"Academy Street", "College Street", "Lyceum Street"},
		columnNames: []string{"Magnolia Drive", "Sycamore Drive", "Poplar Drive"},
		parkName:    "College Green", parkBlocks: image.Rect(1, 2, 2, 3), isLit: true,
	},
}
