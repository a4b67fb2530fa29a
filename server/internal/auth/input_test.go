package auth

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"layby/internal/apperror"
)

func TestNormalizeEmailAcceptsAddressesAsTyped(t *testing.T) {
	for input, expected := range map[string]string{
		" Sam@Example.COM\n":          "sam@example.com",
		"\u200bsam@example.com\u00a0": "sam@example.com",
		"ｓａｍ＠example.com":             "sam@example.com",
		"o'neil+layby@example.co.uk":  "o'neil+layby@example.co.uk",
		"sam@bücher.example":          "sam@xn--bcher-kva.example",
	} {
		actual, err := normalizeEmail(input)

		assert.NoError(t, err, input)
		assert.Equal(t, expected, actual)
	}
}

func TestNormalizeEmailRejectsAnythingButOneAddress(t *testing.T) {
	for _, input := range []string{
		"", "sam", "sam@", "@example.com", "sam@example", "sam@example..com", "sam@example,com", "sam smith@example.com",
		"sam@example.com, maya@example.com", "Sam <sam@example.com>", "sam@example.com\r\nSubject: text",
		"s\x00am@example.com", strings.Repeat("a", 250) + "@example.com",
	} {
		_, err := normalizeEmail(input)

		assert.True(t, apperror.HasCode(err, apperror.InvalidEmail), "input %q", input)
	}
}

func TestNormalizeCodeIgnoresSpacing(t *testing.T) {
	for _, input := range []string{"048157", " 048 157\n", "048-157", "048–157", "\u202a048\u00a0157\u202c", "０４８１５７"} {
		actual, err := normalizeCode(input)

		assert.NoError(t, err, input)
		assert.Equal(t, "048157", actual)
	}
}
