package geocoding

import (
	"slices"
	"strings"
)

// streetTypeGroups lists the spellings of each word that names a type of street.
var streetTypeGroups = [][]string{
	{"street", "st", "str"}, {"avenue", "ave", "av"}, {"road", "rd"}, {"drive", "dr"}, {"lane", "ln"},
	{"boulevard", "blvd"}, {"place", "pl"}, {"court", "ct"}, {"circle", "cir"}, {"square", "sq"},
	{"terrace", "ter", "terr"}, {"highway", "hwy"}, {"parkway", "pkwy"}, {"freeway", "fwy"},
	{"expressway", "expy"}, {"turnpike", "tpke"}, {"route", "rte", "rt"}, {"crescent", "cres"},
	{"close", "cl"}, {"gardens", "gdns"}, {"grove", "gr"}, {"alley", "aly"}, {"plaza", "plz"},
	{"trail", "trl"}, {"way", "wy"}, {"extension", "ext"}, {"junction", "jct"}, {"heights", "hts"},
}

// synonymGroups lists the spellings that mean the same. A spelling may be in several groups.
var synonymGroups = slices.Concat(streetTypeGroups, [][]string{
	{"north", "n"}, {"south", "s"}, {"east", "e"}, {"west", "w"},
	{"northeast", "ne"}, {"northwest", "nw"}, {"southeast", "se"}, {"southwest", "sw"},

	{"saint", "st"}, {"doctor", "dr"}, {"junior", "jr"}, {"mount", "mt"}, {"fort", "ft"}, {"point", "pt"},
	{"park", "pk"}, {"station", "stn"}, {"university", "univ"}, {"international", "intl"},
	{"center", "centre", "ctr"}, {"theater", "theatre"}, {"harbor", "harbour"},

	{"first", "1st"}, {"second", "2nd"}, {"third", "3rd"}, {"fourth", "4th"}, {"fifth", "5th"}, {"sixth", "6th"},
	{"seventh", "7th"}, {"eighth", "8th"}, {"ninth", "9th"}, {"tenth", "10th"}, {"eleventh", "11th"}, {"twelfth", "12th"},
	{"thirteenth", "13th"}, {"fourteenth", "14th"}, {"fifteenth", "15th"}, {"sixteenth", "16th"}, {"seventeenth", "17th"},
	{"eighteenth", "18th"}, {"nineteenth", "19th"}, {"twentieth", "20th"},
})

// listSynonyms returns the other spellings of token. A number may stand for its ordinal.
func listSynonyms(token string) []string {
	if strings.Trim(token, "0123456789") == "" {
		return []string{token + "st", token + "nd", token + "rd", token + "th"}
	}
	var synonyms []string
	for _, group := range synonymGroups {
		if slices.Contains(group, token) {
			synonyms = append(synonyms, group...)
		}
	}
	return slices.DeleteFunc(synonyms, func(synonym string) bool { return synonym == token })
}

func isStreetType(token string) bool {
	return slices.ContainsFunc(streetTypeGroups, func(group []string) bool { return slices.Contains(group, token) })
}

// isStopWord reports whether token may be missing from either the query or the name.
func isStopWord(token string) bool {
	return slices.Contains([]string{"the", "of", "and", "at", "in", "on", "near"}, token)
}
