package geocoding

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/hbollon/go-edlib"
)

const (
	minCorrectedLength = 4
	// minTwoEditLength is the token length from which a correction may be two edits away.
	minTwoEditLength = 9
	// wordPatternsSQL takes LIKE patterns separated by spaces.
	wordPatternsSQL = "word LIKE ANY (string_to_array(?, ' '))"
)

// addCorrections returns a copy of q whose tokens also match the map's words that they may misspell.
func (s *Searcher) addCorrections(ctx context.Context, q query) (query, error) {
	corrected := slices.Clone(q)
	for index, token := range q {
		// A known word is never corrected: northeast is two edits from northwest.
		if len(token.text) < minCorrectedLength || hasDigit(token.text) || len(token.synonyms) > 0 {
			continue
		}
		words, err := s.findSimilarWords(ctx, token.text)
		if err != nil {
			return nil, err
		}
		for _, word := range words {
			if isMisspelling(token.text, word) {
				corrected[index].corrections = slices.Concat(corrected[index].corrections, []string{word}, listSynonyms(word))
			}
		}
	}
	return corrected, nil
}

func (s *Searcher) findSimilarWords(ctx context.Context, token string) ([]string, error) {
	var words []string
	err := s.db.WithContext(ctx).Model(&wordRow{}).
		Where("word % ? OR "+wordPatternsSQL, token, strings.Join(listEditPatterns(token), " ")).
		Pluck("word", &words).Error
	if err != nil {
		return nil, fmt.Errorf("find similar words: %w", err)
	}
	return words, nil
}

// listEditPatterns returns LIKE patterns for the single edits that can take a word under pg_trgm's
// similarity threshold: a transposition, and a substitution in a word of minCorrectedLength.
func listEditPatterns(token string) []string {
	var patterns []string
	for index := range len(token) {
		if index > 0 {
			patterns = append(patterns, token[:index-1]+token[index:index+1]+token[index-1:index]+token[index+1:])
		}
		if len(token) == minCorrectedLength {
			patterns = append(patterns, token[:index]+"_"+token[index+1:])
		}
	}
	return patterns
}

func isMisspelling(token, word string) bool {
	editCount := edlib.OSADamerauLevenshteinDistance(token, word)
	return editCount == 1 || (editCount == 2 && len(token) >= minTwoEditLength)
}
