package geocoding

import (
	"regexp"
	"slices"
	"strings"

	"github.com/paulmach/osm"
)

var (
	letterSuffixPattern = regexp.MustCompile(`(\d) (\pL)$`)
	compassReplacer     = strings.NewReplacer("northeast", "north east", "northwest", "north west", "southeast", "south east", "southwest", "south west")
	// PostgreSQL rejects NUL in text.
	labelReplacer = strings.NewReplacer(",", " ", "\x00", "")
)

// formatNames returns the names column: each distinct name as tokens, in the given order.
func formatNames(names []string) string {
	var distinct []string
	for _, name := range names {
		normalized := normalizeName(name)
		for _, spelling := range []string{normalized, compassReplacer.Replace(normalized)} {
			if spelling != "" && !slices.Contains(distinct, spelling) {
				distinct = append(distinct, spelling)
			}
		}
	}
	return strings.Join(distinct, nameSeparator)
}

func normalizeName(name string) string {
	return strings.Join(tokenizeText(name), " ")
}

// formatLabel joins the non-empty parts that differ in more than case and accents, and removes the commas within a part.
func formatLabel(parts ...string) string {
	var distinct []string
	for _, part := range parts {
		part = strings.Join(strings.Fields(labelReplacer.Replace(strings.ToValidUTF8(part, ""))), " ")
		if part != "" && !slices.ContainsFunc(distinct, func(other string) bool { return foldText(other) == foldText(part) }) {
			distinct = append(distinct, part)
		}
	}
	return strings.Join(distinct, ", ")
}

// formatAddress writes "58 A" as "58A", so that the address is found again by its label.
func formatAddress(tags osm.Tags) string {
	return letterSuffixPattern.ReplaceAllString(tags.Find("addr:housenumber"), "$1$2") + " " + getAddressStreet(tags)
}

func formatContext(tokenLists ...[]string) string {
	return strings.Join(sortUnique(slices.Concat(tokenLists...)), " ")
}
