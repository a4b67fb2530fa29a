package geocoding

import (
	"regexp"
	"slices"
	"strings"

	"github.com/gosimple/unidecode"
	"golang.org/x/text/unicode/norm"
)

var (
	// A token is a number range such as 14-16, or a run of letters and digits.
	tokenPattern       = regexp.MustCompile(`\d{1,6}[-/]\d{1,3}\b|[a-z0-9]{1,64}`)
	initialismPattern  = regexp.MustCompile(`\b[a-z](\.[a-z])+\b`)
	houseNumberPattern = regexp.MustCompile(`^\d+([a-z]|[-/]\d+)?$`)
	numberPartPattern  = regexp.MustCompile(`\d+( ?[a-z]\b)?`)
	letterOrDigitRuns  = regexp.MustCompile(`[a-z]+|\d+`)
	symbolReplacer     = strings.NewReplacer("'", "", "`", "", "&", " and ")
)

func foldText(text string) string {
	return strings.ToLower(unidecode.Unidecode(norm.NFKC.String(text)))
}

// tokenizeText returns the lower-case ASCII tokens of text. Names and queries both pass through it.
func tokenizeText(text string) []string {
	folded := initialismPattern.ReplaceAllStringFunc(symbolReplacer.Replace(foldText(text)), func(initialism string) string {
		return strings.ReplaceAll(initialism, ".", "")
	})
	return tokenPattern.FindAllString(folded, -1)
}

// tokenizePostcode returns the tokens of postcode as it is written both with and without a space.
func tokenizePostcode(postcode string) []string {
	tokens := tokenizeText(postcode)
	if len(tokens) == 1 {
		return append(tokens, letterOrDigitRuns.FindAllString(tokens[0], -1)...)
	}
	return append(tokens, tokenizeText(strings.Join(tokens, ""))...)
}

// listHouseNumbers returns each token that finds an addr:housenumber value such as "58 A" or "14-16".
func listHouseNumbers(value string) []string {
	var houseNumbers []string
	for _, part := range numberPartPattern.FindAllString(foldText(value), -1) {
		houseNumbers = append(houseNumbers, strings.ReplaceAll(part, " ", ""))
	}
	if whole := strings.ReplaceAll(foldText(value), " ", ""); houseNumberPattern.MatchString(whole) {
		houseNumbers = append(houseNumbers, whole)
	}
	return sortUnique(houseNumbers)
}

func sortUnique(tokens []string) []string {
	slices.Sort(tokens)
	return slices.Compact(tokens)
}

func hasDigit(token string) bool {
	return strings.ContainsAny(token, "0123456789")
}
