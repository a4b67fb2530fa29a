package pages

import (
	"fmt"
	"math"
	"time"

	"layby/internal/apperror"
)

// FormatHint puts a refusal in the user's words.
func FormatHint(refusal *apperror.Error) string {
	switch {
	case refusal.RetryAfter > 0:
		return "That’s too many tries for now. You can try again in " + formatDelay(refusal.RetryAfter) + "."
	case refusal.Code == apperror.InvalidEmail:
		return "Check the address. It should look like name@example.com."
	case refusal.Code == apperror.InvalidCode:
		return "That code doesn’t match. Use the six digits in the newest e-mail."
	case refusal.Code == apperror.CodeExpired || refusal.Code == apperror.TooManyAttempts:
		return "That code no longer works. Ask for a new one below."
	default:
		return "We couldn’t do that just now. Please try again in a moment."
	}
}

func formatDelay(delay time.Duration) string {
	switch {
	case delay <= time.Minute:
		return "a minute"
	case delay <= time.Hour:
		return fmt.Sprintf("%.0f minutes", math.Ceil(delay.Minutes()))
	default:
		return fmt.Sprintf("%.0f hours", math.Ceil(delay.Hours()))
	}
}
