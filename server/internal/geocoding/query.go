package geocoding

import (
	"regexp"
	"slices"
	"strings"
)

const maxQueryTokenCount = 24

var (
	unitWords = []string{"apartment", "apt", "flat", "floor", "suite", "ste", "unit"}
	// A number after one of roadNumberWords at the start of a query names a road.
	roadNumberWords = []string{"highway", "hwy", "route", "rte", "rt"}
	// leadingUnitPattern captures the start of the address in "#4 1709 17th Street".
	leadingUnitPattern = regexp.MustCompile(`^\s*#\s*\w+[\s,]+(\d+[\s,]+\w+[\s,]+\w)`)
)

type queryToken struct {
	text        string
	synonyms    []string
	corrections []string
	// isPrefix marks the last token, which the user may still be typing.
	isPrefix bool
	// isHouseNumber marks the first token that has the form of one.
	isHouseNumber bool
	isAfterComma  bool
}

type query []queryToken

func parseQuery(text string) query {
	text = leadingUnitPattern.ReplaceAllString(text, "$1")
	var tokens query
	for part := range strings.SplitSeq(strings.ReplaceAll(text, "\n", ","), ",") {
		for index, token := range tokenizeText(part) {
			tokens = append(tokens, queryToken{text: token, synonyms: listSynonyms(token), isAfterComma: index == 0})
		}
	}
	tokens = tokens[:min(len(tokens), maxQueryTokenCount)].removeUnit()
	if len(tokens) == 0 {
		return nil
	}
	index := slices.IndexFunc(tokens, hasHouseNumberForm)
	if isRoadNumber := index == 1 && slices.Contains(roadNumberWords, tokens[0].text); index >= 0 && len(tokens) > 1 && !isRoadNumber {
		tokens[index].isHouseNumber = true
	}
	last := &tokens[len(tokens)-1]
	last.isPrefix = !last.isHouseNumber && (len(tokens) > 1 || len(last.text) > 1)
	return tokens
}

func hasHouseNumberForm(token queryToken) bool {
	return houseNumberPattern.MatchString(token.text)
}

// removeUnit drops "Apt 2" and the like from a query that also has a house number.
func (q query) removeUnit() query {
	for index := range len(q) - 1 {
		designator := q[index+1].text
		if slices.Contains(unitWords, q[index].text) && (hasDigit(designator) || len(designator) == 1) {
			if remaining := slices.Concat(q[:index], q[index+2:]); slices.ContainsFunc(remaining, hasHouseNumberForm) {
				return remaining
			}
		}
	}
	return q
}

func (q query) getHouseNumber() string {
	for _, token := range q {
		if token.isHouseNumber {
			return token.text
		}
	}
	return ""
}

// formatTSQuery joins the tokens other than stop words with operator. Any street satisfies the house number.
// Tokens contain no quote or backslash, so quoting them is enough.
func (q query) formatTSQuery(operator string) string {
	var clauses []string
	for _, token := range q {
		if isStopWord(token.text) && len(q) > 1 {
			continue
		}
		terms := slices.Concat(token.synonyms, token.corrections)
		if token.isHouseNumber {
			terms = append(terms, "kind:"+string(kindStreet))
		}
		clause := "'" + strings.Join(append(terms, token.text), "'|'") + "'"
		if token.isPrefix {
			clause += ":*"
		}
		clauses = append(clauses, "("+clause+")")
	}
	return strings.Join(clauses, operator)
}
