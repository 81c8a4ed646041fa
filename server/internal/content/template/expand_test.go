package template

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.yaml.in/yaml/v3"
)

const calculationSource = `
id: double
variantCount: 4
parameters:
  x: { min: 3, max: 8, step: 1 }
derived:
  twice: 2 * x
  result: twice * 1000
constraints: [x <= 6]
example: { parameters: { x: 10 }, expected: '20,000' }
questions:
  - stem: Twice {{x}} thousand?
    correct: '{{number(result, 0)}}'
    distractors: ['{{x}}', '{{twice}}', none]
`

const tableSource = `
id: reason
variantCount: 10
parameters:
  day: { values: [Monday, Tuesday, Friday] }
  reason:
    columns: [said, option]
    rows: ['a on {{day}} | A', 'b on {{day}} | B', 'c on {{day}} | C', 'd on {{day}} | D', 'e on {{day}} | E']
script: 'W: {{capitalize(reason.said)}}'
questions:
  - { correct: '{{reason.option}}', distractorsFrom: reason.option, explanation: 'Not {{distractors[0]}}' }
  - { correct: '{{day}}', distractors: [Sunday], distractorsFrom: day }
`

func parseTemplate(t *testing.T, source string) Template {
	var template Template
	require.NoError(t, yaml.Unmarshal([]byte(source), &template))
	return template
}

func mustExpand(t *testing.T, source string) []Body {
	variants, err := Expand(parseTemplate(t, source))
	require.NoError(t, err)
	return variants
}

func TestVariantsMeetTheConstraintsAndHaveDistinctAnswers(t *testing.T) {
	var actual []string
	for _, variant := range mustExpand(t, calculationSource) {
		actual = append(actual, variant.Questions[0].Correct)
	}

	assert.ElementsMatch(t, []string{"6,000", "8,000", "10,000", "12,000"}, actual)
}

func TestExpansionIsDeterministic(t *testing.T) {
	assert.Equal(t, mustExpand(t, tableSource), mustExpand(t, tableSource))
}

func TestTableRowsAreUsedEvenly(t *testing.T) {
	actual := map[string]int{}
	for _, variant := range mustExpand(t, tableSource) {
		actual[variant.Questions[0].Correct]++
	}

	assert.Equal(t, map[string]int{"A": 2, "B": 2, "C": 2, "D": 2, "E": 2}, actual)
}

func TestCellsCanReadOtherParameters(t *testing.T) {
	variant := mustExpand(t, tableSource)[0]

	assert.Equal(t, "W: "+variant.Questions[0].Correct+" on "+variant.Questions[1].Correct, variant.Script)
}

func TestDistractorsComeFromRowsThatWereNotDrawn(t *testing.T) {
	for _, variant := range mustExpand(t, tableSource) {
		question := variant.Questions[0]
		assert.Len(t, question.Distractors, 3)
		assert.NotContains(t, question.Distractors, question.Correct)
		assert.Equal(t, "Not "+question.Distractors[0], question.Explanation)
	}
}

func TestFaultyTemplateIsRefused(t *testing.T) {
	for expected, change := range map[string]func(*Template){
		`gives "20,000"; expected "21,000"`: func(template *Template) { template.Example.Expected = "21,000" },
		"only 4 of 5 variants exist":        func(template *Template) { template.VariantCount = 5 },
		"unknown name y":                    func(template *Template) { template.Questions[0].Stem = "{{y}}" },
		"is not closed":                     func(template *Template) { template.Questions[0].Stem = "{{x" },
		"value NaN":                         func(template *Template) { template.Questions[0].Stem = "{{sqrt(-x)}}" },
		"appears twice":                     func(template *Template) { template.Questions[0].Distractors[2] = "{{x}}" },
		"in every variant": func(template *Template) {
			template.Questions = append(template.Questions, Question{Correct: "constant"})
		},
	} {
		template := parseTemplate(t, calculationSource)
		change(&template)

		_, err := Expand(template)

		assert.ErrorContains(t, err, expected)
	}
}

func TestFormatNumberRoundsHalvesAwayFromZero(t *testing.T) {
	for value, expected := range map[float64]string{1.005: "1.01", -2.675: "-2.68", 1234567.891: "1,234,567.89", -0.001: "0.00"} {
		assert.Equal(t, expected, formatNumber(value, 2))
	}
}
