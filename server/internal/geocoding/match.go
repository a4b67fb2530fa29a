package geocoding

import (
	"math"
	"slices"
	"strings"
)

// A match's cost is the sum of its differences from the query; the lowest cost ranks first.
const (
	synonymCost            = 0.02
	alternativeNameCost    = 0.05
	stopWordCost           = 0.1
	prefixCost             = 0.3
	wordOrderCost          = 0.3
	missingWordCost        = 0.5
	ownContextCost         = 0.6
	nearbyContextCost      = 1.0
	correctionCost         = 1.0
	unknownHouseNumberCost = 1.2
	maxCorrectionCount     = 1
	// A shorter misspelt word is one edit from a part of too many names to be searched for on its own.
	minLoneCorrectionLength = 6
)

// match describes how a query fits one name of a candidate.
type match struct {
	cost            float64
	correctionCount int
	// isComplete is true when the query has every word of the name, stop words aside.
	isComplete bool
	// hasHouseNumber is true when the query's house number is neither part of the name nor a postcode.
	hasHouseNumber bool
	endsInContext  bool
	// contextTokens are those that fit the address, category or locality rather than the name.
	contextTokens []string
}

// matchCandidate returns the best match among the candidate's names.
func matchCandidate(q query, c candidate) (best match, isFound bool) {
	for index, name := range strings.Split(c.Names, nameSeparator) {
		current, isMatch := matchName(q, strings.Fields(name), c)
		if index > 0 {
			current.cost += alternativeNameCost
		}
		if isMatch && (!isFound || current.cost < best.cost) {
			best, isFound = current, true
		}
	}
	return best, isFound
}

// matchName requires every token of q to be a word of the name, a house number, context or a stop word.
// It blanks the entries of nameWords that it uses.
func matchName(q query, nameWords []string, c candidate) (match, bool) {
	var m match
	previousIndex, hasNameWord := -1, false
	for _, token := range q {
		m.endsInContext = false
		if token.isHouseNumber && c.AddressLabel != "" && !token.isNumberInName(q, nameWords) {
			m.hasHouseNumber = true
		} else if index := m.matchToken(token, nameWords); index >= 0 {
			if index < previousIndex {
				m.cost += wordOrderCost
			}
			hasNameWord = hasNameWord || !isStopWord(nameWords[index]) || len(q) == 1
			previousIndex, nameWords[index] = index, ""
		} else if !m.matchOutsideName(token, c) {
			return match{}, false
		}
	}
	m.addMissingWords(nameWords)
	return m, hasNameWord && m.correctionCount <= maxCorrectionCount && !m.isCoincidence(q)
}

// isCoincidence reports whether m, which has only part of a name, is a kind of match that too many places have.
func (m match) isCoincidence(q query) bool {
	if m.isComplete || m.hasHouseNumber {
		return false
	}
	if m.correctionCount > 0 && (m.endsInContext || len(q) == 1 && len(q[0].text) < minLoneCorrectionLength) {
		return true
	}
	// "Main Street" does not mean "Old Main" on some other street.
	return len(m.contextTokens) == 1 && isStreetType(m.contextTokens[0])
}

// isNumberInName tells "Route 9" and "14 Street" from "9 Route 9" and "14 14th Street".
func (t queryToken) isNumberInName(q query, nameWords []string) bool {
	index, _ := t.findWord(nameWords)
	return index >= 0 && !slices.ContainsFunc(q, func(other queryToken) bool {
		otherIndex, _ := other.findWord(nameWords)
		return !other.isHouseNumber && otherIndex == index
	})
}

func (m *match) matchOutsideName(token queryToken, c candidate) bool {
	switch {
	case isStopWord(token.text):
		m.cost += stopWordCost
	case m.matchToken(token, strings.Fields(c.OwnContext)) >= 0:
		m.cost += ownContextCost
		m.endsInContext, m.contextTokens = true, append(m.contextTokens, token.text)
	case m.matchToken(token, strings.Fields(c.NearbyContext)) >= 0:
		m.cost += nearbyContextCost
		m.endsInContext, m.contextTokens = true, append(m.contextTokens, token.text)
	case token.isHouseNumber && c.Kind == kindStreet:
		m.cost += unknownHouseNumberCost
		m.hasHouseNumber = true
	default:
		return false
	}
	return true
}

// matchToken adds the cost of the word that fits token best and returns its index, or -1.
func (m *match) matchToken(token queryToken, words []string) int {
	index, cost := token.findWord(words)
	if index < 0 {
		return -1
	}
	m.cost += cost
	if cost == correctionCost {
		m.correctionCount++
	}
	return index
}

func (m *match) addMissingWords(remainingWords []string) {
	m.isComplete = true
	for _, word := range remainingWords {
		if isStopWord(word) {
			m.cost += stopWordCost
		} else if word != "" {
			m.cost += missingWordCost
			m.isComplete = false
		}
	}
}

func (t queryToken) findWord(words []string) (bestIndex int, bestCost float64) {
	bestIndex, bestCost = -1, math.Inf(1)
	for index, word := range words {
		if cost := t.getCost(word); cost < bestCost {
			bestIndex, bestCost = index, cost
		}
	}
	return bestIndex, bestCost
}

func (t queryToken) getCost(word string) float64 {
	switch {
	case word == t.text:
		return 0
	case slices.Contains(t.synonyms, word):
		return synonymCost
	case t.isPrefix && strings.HasPrefix(word, t.text):
		return prefixCost
	case slices.Contains(t.corrections, word):
		return correctionCost
	default:
		return math.Inf(1)
	}
}
