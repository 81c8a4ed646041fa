package practice

// EstimateSectionScore returns 5 + round(490 × correctCount ÷ questionCount), halves up, or nil for no questions.
func EstimateSectionScore(correctCount, questionCount int) *int {
	if questionCount == 0 {
		return nil
	}
	return new(5 + (2*490*correctCount+questionCount)/(2*questionCount))
}

var cefrMinimums = []struct {
	level              string
	listening, reading int
}{{"C1", 490, 455}, {"B2", 400, 385}, {"B1", 275, 275}, {"A2", 110, 115}}

// GetCEFRLevel returns the highest level that both section scores reach, or "" below A2.
func GetCEFRLevel(listeningScore, readingScore int) string {
	for _, minimum := range cefrMinimums {
		if listeningScore >= minimum.listening && readingScore >= minimum.reading {
			return minimum.level
		}
	}
	return ""
}
