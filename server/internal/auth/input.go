package auth

import (
	"net/mail"
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/net/idna"
	"golang.org/x/text/unicode/norm"

	"layby/internal/apperror"
)

// maxEmailBytes is the limit of an SMTP path (RFC 5321).
const maxEmailBytes = 254

var codePattern = regexp.MustCompile(`^[0-9]{6}$`)

// normalizeEmail returns the trimmed, lower-case address with its domain in ASCII.
func normalizeEmail(input string) (string, error) {
	localPart, domain, _ := strings.Cut(strings.ToLower(norm.NFKC.String(strings.TrimFunc(input, isBlank))), "@")
	asciiDomain, domainErr := idna.Lookup.ToASCII(domain)
	email := localPart + "@" + asciiDomain
	parsed, parseErr := mail.ParseAddress(email)
	isValid := domainErr == nil && parseErr == nil && parsed.Address == email &&
		strings.Contains(asciiDomain, ".") && len(email) <= maxEmailBytes && !strings.ContainsFunc(email, isBlank)
	if !isValid {
		return "", apperror.New(apperror.InvalidEmail, "email must be one address of the form name@example.com").WithField("email")
	}
	return email, nil
}

// normalizeCode returns the six digits of a code typed or pasted with any spacing.
func normalizeCode(input string) (string, error) {
	isSeparator := func(character rune) bool { return isBlank(character) || unicode.Is(unicode.Dash, character) }
	code := strings.Join(strings.FieldsFunc(norm.NFKC.String(input), isSeparator), "")
	if !codePattern.MatchString(code) {
		return "", apperror.New(apperror.InvalidCode, "code must be six digits").WithField("code")
	}
	return code, nil
}

// isBlank includes the zero-width and directional marks that pasted text carries.
func isBlank(character rune) bool {
	return unicode.IsSpace(character) || unicode.In(character, unicode.Cf, unicode.Cc)
}
