package practice_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"jalon.app/server/internal/practice"
)

func TestSectionScoreRoundsHalvesUp(t *testing.T) {
	assert.Equal(t, 128, *practice.EstimateSectionScore(25, 100))
}

func TestSectionScoreRangesFrom5To495(t *testing.T) {
	assert.Equal(t, 5, *practice.EstimateSectionScore(0, 25))
	assert.Equal(t, 495, *practice.EstimateSectionScore(25, 25))
}

func TestCEFRLevelIsTheHighestThatBothSectionsReach(t *testing.T) {
	for expected, scores := range map[string][2]int{"C1": {490, 455}, "B2": {489, 495}, "B1": {400, 384}, "A2": {110, 115}, "": {109, 495}} {
		assert.Equal(t, expected, practice.GetCEFRLevel(scores[0], scores[1]), scores)
	}
}
