package content

import "strings"

// CountTexts returns the number of texts in a passage, where a line "---" separates two texts.
func CountTexts(passage string) int {
	if passage == "" {
		return 0
	}
	count := 1
	for line := range strings.Lines(passage) {
		if strings.TrimSpace(line) == "---" {
			count++
		}
	}
	return count
}
