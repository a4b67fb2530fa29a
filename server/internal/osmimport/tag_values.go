package osmimport

import (
	"math"
	"regexp"
	"strconv"
	"strings"
	"time"
)

const (
	kphPerMph        = 1.609344
	minSpeedLimitKph = 3
	maxSpeedLimitKph = 200
	maxLaneCount     = 20
	maxFerryDuration = 72 * time.Hour
)

var (
	speedPattern = regexp.MustCompile(`^(?:[a-z]{2}:zone:?)?(\d{1,3}(?:\.\d+)?) *(mph|km/h|kmh|kph)?$`)
	clockPattern = regexp.MustCompile(`^(\d+):(\d\d?)(?::(\d\d?))?$`)
)

// parseSpeedLimitKph parses a maxspeed value such as "50", "30 mph" or "DE:zone30". Of several values
// separated by semicolons it returns the highest. It returns 0 for a value that states no number.
func parseSpeedLimitKph(value string) uint8 {
	var highestKph uint8
	for part := range strings.SplitSeq(strings.ToLower(value), ";") {
		match := speedPattern.FindStringSubmatch(strings.TrimSpace(part))
		if match == nil {
			continue
		}
		speed, err := strconv.ParseFloat(match[1], 64)
		if match[2] == "mph" {
			speed *= kphPerMph
		}
		if err == nil && speed >= minSpeedLimitKph && speed <= maxSpeedLimitKph {
			highestKph = max(highestKph, uint8(math.Round(speed)))
		}
	}
	return highestKph
}

// parseLaneCount parses a lanes value. It returns 0 unless the value is one plausible integer.
func parseLaneCount(value string) uint8 {
	count, err := strconv.Atoi(strings.TrimSpace(value))
	if err != nil || count < 1 || count > maxLaneCount {
		return 0
	}
	return uint8(count)
}

// parseFerryDuration parses a duration value: "MM", "HH:MM", "HH:MM:SS" or ISO 8601 such as "PT1H15M".
// It returns 0 for any other value.
func parseFerryDuration(value string) time.Duration {
	value = strings.ToLower(strings.TrimSpace(value))
	if match := clockPattern.FindStringSubmatch(value); match != nil {
		value = match[1] + "h" + match[2] + "m0" + match[3] + "s"
	} else if isoTime, isISO := strings.CutPrefix(value, "pt"); isISO {
		value = isoTime
	} else {
		value += "m"
	}
	duration, err := time.ParseDuration(value)
	if err != nil || duration < time.Second || duration > maxFerryDuration {
		return 0
	}
	return duration
}

// isAffirmative reports whether a tag such as bridge or tunnel is present with any value but a negation.
func isAffirmative(value string) bool {
	return value != "" && value != "no" && value != "false" && value != "0"
}
