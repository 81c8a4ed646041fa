package template

import (
	"errors"
	"fmt"
	"math"
	"math/rand/v2"
	"slices"
	"strings"
)

// tableRow maps column names to cells.
type tableRow = map[string]any

// sampler draws the values of one parameter.
type sampler struct {
	name      string
	parameter Parameter
	// choices holds the values or the table rows; it is empty for a numeric range.
	choices    []any
	useCounts  []int
	drawnIndex int
}

func newSampler(name string, parameter Parameter) (*sampler, error) {
	choices := slices.Clone(parameter.Values)
	for _, line := range parameter.Rows {
		cells := strings.Split(line, " | ")
		if len(cells) != len(parameter.Columns) {
			return nil, fmt.Errorf("row %q has %d cells; expected %d", line, len(cells), len(parameter.Columns))
		}
		row := tableRow{}
		for index, column := range parameter.Columns {
			row[column] = strings.TrimSpace(cells[index])
		}
		choices = append(choices, row)
	}
	if len(choices) == 0 && (parameter.Step <= 0 || parameter.Max < parameter.Min) {
		return nil, errors.New("expected values, rows, or min <= max with a positive step")
	}
	return &sampler{name: name, parameter: parameter, choices: choices, useCounts: make([]int, len(choices))}, nil
}

// drawValue picks among the choices used at most tolerance times more than the least used one.
func (s *sampler) drawValue(random *rand.Rand, tolerance int) any {
	if len(s.choices) == 0 {
		return s.drawNumber(random)
	}
	limit := slices.Min(s.useCounts) + tolerance
	for {
		if s.drawnIndex = random.IntN(len(s.choices)); s.useCounts[s.drawnIndex] <= limit {
			return s.choices[s.drawnIndex]
		}
	}
}

func (s *sampler) drawNumber(random *rand.Rand) any {
	minimum, step := s.parameter.Min, s.parameter.Step
	stepCount := int(removeFloatNoise((s.parameter.Max - minimum) / step))
	value := minimum + float64(random.IntN(stepCount+1))*step
	if minimum == math.Trunc(minimum) && step == math.Trunc(step) {
		return int(value)
	}
	return math.Round(value*1e9) / 1e9
}

// recordUse counts the last drawn choice as used by a variant.
func (s *sampler) recordUse() {
	if len(s.choices) > 0 {
		s.useCounts[s.drawnIndex]++
	}
}

// findRow returns the table row whose first cell is firstCell.
func (s *sampler) findRow(firstCell any) (tableRow, bool) {
	for _, choice := range s.choices {
		if row, isRow := choice.(tableRow); isRow && row[s.parameter.Columns[0]] == fmt.Sprint(firstCell) {
			return row, true
		}
	}
	return nil, false
}
