package recruiter

import (
	"regexp"
	"strings"
)

// laPosteSiren has too many establishments for the Luhn check: their digits add up to a multiple of 5 instead.
const laPosteSiren = "356000000"

var siretPattern = regexp.MustCompile(`^[0-9]{14}$`)

// ParseSiret returns the 14 digits of input, ignoring spaces, and whether they form a SIRET.
func ParseSiret(input string) (string, bool) {
	siret := strings.Join(strings.Fields(input), "")
	if !siretPattern.MatchString(siret) {
		return "", false
	}
	digitSum, luhnSum := 0, 0
	for index, character := range siret {
		digit := int(character - '0')
		digitSum += digit
		if index%2 == 0 {
			digit = digit*2%10 + digit*2/10
		}
		luhnSum += digit
	}
	isLaPoste := strings.HasPrefix(siret, laPosteSiren) && digitSum%5 == 0
	return siret, digitSum > 0 && (luhnSum%10 == 0 || isLaPoste)
}
