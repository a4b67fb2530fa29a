package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"layby/dev/samplerecords"
	"layby/dev/testserver"
)

// In each template, TEXT and NUMBER stand for a JSON value.
var fuzzedOperations = []struct{ method, path, bodyTemplate string }{
	{"POST", "/auth/request-code", `{"email": TEXT}`},
	{"POST", "/auth/verify", `{"email": TEXT, "code": "123456"}`},
	{"POST", "/auth/verify", `{"email": "sam@example.com", "code": TEXT}`},
	{"POST", "/places/search", `{"query": TEXT, "biasLocation": {"lat": NUMBER, "lng": NUMBER}}`},
	{"POST", "/routes/search", `{"origin": {"label": TEXT}, "destination": {"lat": NUMBER, "lng": NUMBER}}`},
	{"POST", "/routes/search", `{"origin": {"lat": 42.4904, "lng": -72.5317, "label": TEXT}, "destination": {"lat": 42.5, "lng": -72.5},
		"stops": [{"lat": 42.495, "lng": -72.52}], "avoidedFeatures": ["bridge"], "minAvoidedLengthM": NUMBER, "maxSpeedKph": NUMBER}`},
	{"POST", "/routes/practice", `{"origin": {"label": TEXT}, "situation": "bridges", "targetDurationS": 600,
		"targetFeature": {"type": "bridge", "lat": NUMBER, "lng": NUMBER}}`},
	{"PUT", "/sync/routes/key", `{"keyId": TEXT}`},
	{"PUT", "/sync/progress", `{"records": [{"type": TEXT, "id": TEXT, "deleted": true, "data": {}, "versions": {}}]}`},
	{"PUT", "/sync/progress", `{"records": [{"type": "step", "id": "RANDOM_ID", "deleted": false,
		"data": {"title": TEXT, "situation": "rain", "level": 1, "order": NUMBER, TEXT: NUMBER},
		"versions": {"title": VERSION, "situation": VERSION, "level": VERSION, "order": VERSION, TEXT: VERSION}}]}`},
	{"PUT", "/sync/routes?keyId=" + samplerecords.RouteKeyID, `{"records": [{"type": "route", "id": "RANDOM_ID", "deleted": false,
		"data": {"ciphertext": TEXT}, "versions": {"ciphertext": VERSION}}]}`},
}

// The first value of each list is valid, and accompanies the edge cases of the other.
var (
	seedTexts = []string{
		`"14 Orchard Lane"`, `"AAAA"`, `""`, `" "`, `"\u0000"`, `"a\u0000b@example.com"`, `"\ud800"`, `"\udc00a@example.com"`,
		"\"\xff\xfe\"", `"%_\\'?"`, `"🚗"`, `"99999999999999999999 Orchard Lane"`, `"` + strings.Repeat("ﷺ", 200) + `"`, `null`, `[]`,
	}
	seedNumbers = []string{"42", "0", "-0", "-90", "90", "42.5", "4.2e1", "1e-999", "1e308", "1e999", "9223372036854775808", `"1"`, "null"}
	seedBodies  = []string{"", "null", "[]", "{}", "{", "\xef\xbb\xbf{}", `{"records": [null]}`, strings.Repeat("[", 20_000)}
)

func listSeedBodies(bodyTemplate string) []string {
	fillTemplate := func(text, number string) string {
		return strings.NewReplacer("TEXT", text, "NUMBER", number, "VERSION", `"000000000000001-00000000"`).Replace(bodyTemplate)
	}
	bodies := slices.Clone(seedBodies)
	for _, text := range seedTexts {
		bodies = append(bodies, fillTemplate(text, seedNumbers[0]))
	}
	for _, number := range seedNumbers {
		bodies = append(bodies, fillTemplate(seedTexts[0], number))
	}
	slices.Sort(bodies)
	return slices.Compact(bodies)
}

func FuzzNoRequestBodyCausesAServerError(f *testing.F) {
	for operationIndex, operation := range fuzzedOperations {
		for _, body := range listSeedBodies(operation.bodyTemplate) {
			f.Add(uint8(operationIndex), body)
		}
	}
	phone := testserver.Start(f, testserver.WithSampleTown(f)).SignIn(f, "sam@example.com")
	phone.EnableRouteSync(f)

	f.Fuzz(func(t *testing.T, operationIndex uint8, body string) {
		operation := fuzzedOperations[int(operationIndex)%len(fuzzedOperations)]
		// Under a repeated id, the merge would keep the stored value instead of writing this one.
		body = strings.ReplaceAll(body, "RANDOM_ID", uuid.NewString())

		response := phone.Send(t, operation.method, operation.path, []byte(body))

		assert.NotEqual(t, http.StatusInternalServerError, response.Status, "%s %q", operation.path, body)
		// A value that breaks the PostgreSQL connection would look like an outage.
		assert.NotContains(t, string(response.Body), `"code":"unavailable"`, "%s %q", operation.path, body)
	})
}
