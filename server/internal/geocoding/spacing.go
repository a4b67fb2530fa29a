package geocoding

import (
	"context"
	"fmt"
	"slices"
	"strings"
)

const (
	minSplitWordLength = 2
	maxRespacedCount   = 3
)

// respacing replaces the tokens q[start:end] with words.
type respacing struct {
	start, end int
	words      []string
}

// listRespacedQueries returns variants of q with one space added or removed, where that gives words of the map.
func (s *Searcher) listRespacedQueries(ctx context.Context, q query) ([]query, error) {
	respacings := listRespacings(q)
	var words, knownWords []string
	for _, r := range respacings {
		words = append(words, r.words...)
	}
	err := s.db.WithContext(ctx).Model(&wordRow{}).Where(wordPatternsSQL, strings.Join(words, " ")).Pluck("word", &knownWords).Error
	if err != nil {
		return nil, fmt.Errorf("find respaced words: %w", err)
	}

	var queries []query
	for _, r := range respacings {
		var tokens query
		for _, word := range r.words {
			if slices.Contains(knownWords, word) {
				tokens = append(tokens, queryToken{text: word, synonyms: listSynonyms(word)})
			}
		}
		if len(tokens) == len(r.words) && len(queries) < maxRespacedCount {
			queries = append(queries, slices.Concat(q[:r.start], tokens, q[r.end:]))
		}
	}
	return queries, nil
}

func listRespacings(q query) []respacing {
	var respacings []respacing
	for index, token := range q {
		if hasDigit(token.text) {
			continue
		}
		if index+1 < len(q) {
			respacings = append(respacings, respacing{index, index + 2, []string{token.text + q[index+1].text}})
		}
		for offset := minSplitWordLength; offset <= len(token.text)-minSplitWordLength && len(token.synonyms) == 0; offset++ {
			respacings = append(respacings, respacing{index, index + 1, []string{token.text[:offset], token.text[offset:]}})
		}
	}
	return respacings
}
